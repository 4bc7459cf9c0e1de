import type { LoadState } from '@app/components';
import { useBranches, useHomeBranch } from '@app/features/branches';
import { useParty } from '@app/features/parties';

import {
  type BookingStart,
  copyOfBooking,
  newBooking,
  returnOfBooking,
} from '../booking-values';
import type { ShownShipment } from '../unsent';

import { useShipment } from './useShipment';

/** What the form opens with, once all that it is made from has loaded. */
export function useBookingStart({
  id,
  queuedId,
  copyOf,
  returnOf,
  customerId,
}: ScreenParams['BookingForm']): {
  start?: BookingStart;
  source?: ShownShipment;
  state: LoadState;
} {
  const sourceId = id ?? queuedId ?? copyOf ?? returnOf;
  const { shipment: source, state } = useShipment(sourceId);
  const { branches, state: branchesState } = useBranches();
  const [homeBranchId] = useHomeBranch();
  const customer = useParty(customerId);

  if (sourceId) {
    const start = source && {
      ...(returnOf ? returnOfBooking : copyOfBooking)(source),
      ...(queuedId && { returnOfId: source.returnOfId }),
    };
    return { start, source, state };
  }
  if (branches.length === 0) return { state: branchesState };
  const onlyBranchId = branches.length === 1 ? homeBranchId : undefined;
  return { start: newBooking(customer, homeBranchId, onlyBranchId), state };
}
