import {
  SHIPMENT_STATUS_LABELS,
  type ShipmentBrief,
  type ShipmentStatus,
} from '@haulbook/data';

import { Pill } from '@app/components';
import type { Tone } from '@app/theme';

const TONES: Record<ShipmentStatus, Tone> = {
  BOOKED: 'neutral',
  PICKED_UP: 'info',
  LOADED: 'transit',
  IN_TRANSIT: 'transit',
  AT_BRANCH: 'info',
  OUT_FOR_DELIVERY: 'info',
  DELIVERED: 'success',
  RETURNED: 'warning',
  CANCELLED: 'neutral',
};

export function ShipmentStatusPill({
  shipment: { status, short },
}: {
  shipment: Pick<ShipmentBrief, 'status' | 'short'>;
}) {
  return short ? (
    <Pill label="Short" tone="danger" />
  ) : (
    <Pill label={SHIPMENT_STATUS_LABELS[status]} tone={TONES[status]} />
  );
}
