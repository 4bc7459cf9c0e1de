import { formatPieces, type ShipmentBrief } from '@haulbook/data';

import { Row, type RowProps, useFormat } from '@app/components';

interface Props extends Partial<RowProps> {
  shipment: ShipmentBrief;
  /** Leads the second line, such as "To MAA". */
  remark?: string | false;
}

/** A shipment as a driver or loader sees it: its waybill, pieces and weight. */
export function CargoRow({ shipment, remark, ...row }: Props) {
  const weight = useFormat().weight(shipment.actualWeightKg);
  const pieces = formatPieces(shipment.pieces);
  // A pill takes the figures' place, so they join the second line.
  const details = [remark, shipment.customerName, row.pill && pieces];
  return (
    <Row
      mono
      title={shipment.waybill}
      subtitle={details.filter(Boolean).join(' · ')}
      value={!row.pill && pieces}
      subValue={!row.pill && weight}
      {...row}
    />
  );
}
