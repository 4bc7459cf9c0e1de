import { useState } from 'react';

import {
  SHIPMENT_STATUS_LABELS,
  type ShipmentFilters,
  type ShipmentStatus,
} from '@haulbook/data';

import {
  Filter,
  ListScreen,
  type ListScreenProps,
  optionsOf,
  useFormat,
} from '@app/components';
import { branchLabel, useBranches } from '@app/features/branches';

import { useShipments } from '../hooks/useShipments';
import type { ShownShipment } from '../unsent';

import { ShipmentRow } from './ShipmentRow';

interface Props extends Pick<
  ListScreenProps<ShownShipment>,
  'title' | 'actions' | 'empty'
> {
  /** Those that the user can't change. */
  filters: ShipmentFilters;
  /** The search to show until another is typed. */
  q?: string;
}

const STATUSES = optionsOf(SHIPMENT_STATUS_LABELS);

export function ShipmentList({ filters, q: firstSearch, ...screen }: Props) {
  const format = useFormat();
  const { branches } = useBranches();
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState<ShipmentStatus>();
  const [branchId, setBranchId] = useState<string>();
  const q = typed || firstSearch;
  const isMovement = filters.view === 'movement';
  const { shipments, state, loadMore } = useShipments(
    {
      status,
      branchId,
      ...filters,
      // Someone asking after a waybill doesn't know yet whether it has moved.
      view: q ? undefined : filters.view,
    },
    q,
  );
  const hasOwnStatus =
    filters.status || filters.short || filters.awaitingPickup;
  const hasOwnBranch = filters.branchId || filters.originBranchId;

  function sectionOf({ movedAt, bookedOn }: ShownShipment) {
    if (q) return 'Matches';
    return isMovement ? format.dayOf(movedAt) : format.day(bookedOn);
  }

  return (
    <ListScreen
      {...screen}
      search={{ placeholder: 'Waybill, customer or date', onSearch: setTyped }}
      filtered={Boolean(status || branchId)}
      filters={
        <>
          {!hasOwnBranch && branches.length > 1 && (
            <Filter
              label="Branch"
              all="All branches"
              options={branches.map(branch => ({
                value: branch.id,
                label: branchLabel(branch),
              }))}
              value={branchId}
              onChange={setBranchId}
            />
          )}
          {!hasOwnStatus && (
            <Filter
              label="Status"
              all="All statuses"
              options={STATUSES.filter(
                ({ value }) => !isMovement || value !== 'BOOKED',
              )}
              value={status}
              onChange={setStatus}
            />
          )}
        </>
      }
      state={state}
      items={shipments}
      keyOf={({ id }) => id}
      sectionOf={sectionOf}
      renderItem={shipment => (
        <ShipmentRow shipment={shipment} dated={Boolean(q)} />
      )}
      onEndReached={loadMore}
    />
  );
}
