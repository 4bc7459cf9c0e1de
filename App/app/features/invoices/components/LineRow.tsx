import { memo } from 'react';

import {
  type InvoiceLine,
  SHIPMENT_STATUS_LABELS,
  type ShipmentStatus,
} from '@haulbook/data';

import { dotted, Row, useFormat } from '@app/components';

/** A line that is on offer to the builder has its shipment's status. */
export type Line = InvoiceLine & { status?: ShipmentStatus };

interface Props {
  line: Line;
  checked?: boolean;
  onPress: (shipmentId: string) => void;
}

export const LineRow = memo(({ line, checked, onPress }: Props) => {
  const format = useFormat();
  return (
    <Row
      mono
      title={line.waybill}
      subtitle={dotted(
        format.shortDate(line.bookedOn),
        line.route,
        format.weight(line.chargeableWeightKg).replace(' ', '\u00a0'),
      )}
      value={format.money(line.amount)}
      subValue={line.status && SHIPMENT_STATUS_LABELS[line.status]}
      checked={checked}
      onPress={() => onPress(line.shipmentId)}
    />
  );
});
