import type { ShipmentFilters } from '@haulbook/data';

import { ListScreen, type ListScreenProps, useFormat } from '@app/components';

import { useShipments } from '../hooks/useShipments';
import type { ShownShipment } from '../unsent';

import { StalledRow, ToFixRow } from './AttentionRows';
import { ShipmentRow } from './ShipmentRow';

type ScreenParts = ListScreenProps<ShownShipment>;

interface Props extends Partial<ScreenParts> {
  query: ShipmentFilters & { q?: string };
  empty: ScreenParts['empty'];
}

export function ShipmentList({ query: { q, ...filters }, ...screen }: Props) {
  const format = useFormat();
  const { shipments, state, loadMore } = useShipments(
    // Someone asking after a waybill doesn't know yet whether it has moved.
    { ...filters, view: q ? undefined : filters.view },
    q,
  );

  function sectionOf({ movedAt, bookedOn }: ShownShipment) {
    if (q) return 'Matches';
    return filters.view === 'movement'
      ? format.dayOf(movedAt)
      : format.day(bookedOn);
  }

  function renderItem(shipment: ShownShipment) {
    if (filters.stalled) return <StalledRow shipment={shipment} />;
    if (filters.short || filters.uninvoiced) {
      return <ToFixRow shipment={shipment} />;
    }
    return <ShipmentRow shipment={shipment} dated={Boolean(q)} />;
  }

  return (
    <ListScreen
      {...screen}
      {...{ state, sectionOf, renderItem }}
      items={shipments}
      keyOf={({ id }) => id}
      onEndReached={loadMore}
    />
  );
}
