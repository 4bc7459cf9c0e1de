import {
  isPickupLate,
  PICKUP_STATUS_LABELS,
  type PickupStatus,
  type PickupSummary,
} from '@haulbook/data';

import { Pill, useFormat } from '@app/components';
import type { Tone } from '@app/theme';

const TONES: Record<PickupStatus, Tone> = {
  SCHEDULED: 'info',
  COMPLETED: 'success',
  FAILED: 'danger',
  CANCELLED: 'neutral',
};

export function PickupPill({ pickup }: { pickup: PickupSummary }) {
  const { today } = useFormat();
  const { status, missedShipmentIds } = pickup;
  if (isPickupLate(pickup, today)) return <Pill label="Late" tone="warning" />;
  if (missedShipmentIds.length > 0) {
    return <Pill label="Completed in part" tone="warning" />;
  }
  return <Pill label={PICKUP_STATUS_LABELS[status]} tone={TONES[status]} />;
}
