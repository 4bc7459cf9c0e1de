import { formatPieces, type ShipmentBrief } from '@haulbook/data';

import { dotted, Row, type RowProps, useFormat } from '@app/components';

interface Props extends Partial<RowProps> {
  shipment: ShipmentBrief;
  /** The vehicle's destination. A shipment bound further says where to. */
  legTo?: string;
  /** Leads the second line, such as "Left behind". */
  remark?: string | false;
}

/** A shipment as a driver or loader sees it: its waybill, pieces and weight. */
export function CargoRow({ shipment, legTo, remark, ...row }: Props) {
  const weight = useFormat().weight(shipment.actualWeightKg);
  const pieces = formatPieces(shipment.pieces);
  // A pill takes the figures' place, so they join the second line.
  const hasPill = Boolean(row.pill);
  return (
    <Row
      mono
      title={shipment.waybill}
      subtitle={dotted(
        remark,
        legTo && legTo !== shipment.destBranchId && `To ${shipment.destCode}`,
        shipment.customerName,
        hasPill && pieces,
      )}
      value={!hasPill && pieces}
      subValue={!hasPill && weight}
      {...row}
    />
  );
}
