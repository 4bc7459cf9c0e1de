import {
  type InvoiceLine,
  SHIPMENT_STATUS_LABELS,
  type ShipmentStatus,
} from '@haulbook/data';

import { Row, type RowProps, useFormat } from '@app/components';

interface Props extends Pick<RowProps, 'checked' | 'onPress'> {
  line: InvoiceLine & { status?: ShipmentStatus };
}

export function LineRow({ line, ...press }: Props) {
  const format = useFormat();
  return (
    <Row
      mono
      title={line.waybill}
      subtitle={[
        format.shortDate(line.bookedOn),
        line.route,
        format.weight(line.chargeableWeightKg).replace(' ', '\u00a0'),
      ].join(' · ')}
      value={format.money(line.amount)}
      subValue={line.status && SHIPMENT_STATUS_LABELS[line.status]}
      {...press}
    />
  );
}
