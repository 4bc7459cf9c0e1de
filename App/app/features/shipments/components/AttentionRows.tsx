import { SHIPMENT_STATUS_LABELS } from '@haulbook/data';

import { dotted, useFormat } from '@app/components';
import { routeOf } from '@app/features/dock';

import { useShipmentActions } from '../hooks/useShipmentActions';
import type { ShownShipment } from '../unsent';

import { ShipmentRow } from './ShipmentRow';

interface Props {
  shipment: ShownShipment;
}

/** A short or uninvoiced shipment, with its fix beside it. */
export function ToFixRow({ shipment }: Props) {
  const format = useFormat();
  const { main } = useShipmentActions(shipment);
  const { waybill, status, short, originCode, destCode, freight } = shipment;
  if (!main || shipment.unsentEvents.length > 0) {
    return <ShipmentRow shipment={shipment} />;
  }
  return (
    <ShipmentRow
      shipment={shipment}
      subtitle={dotted(
        shipment.customerName,
        status === 'RETURNED' && SHIPMENT_STATUS_LABELS[status],
        short ? routeOf(originCode, destCode) : format.money(freight),
      )}
      pill={undefined}
      actions={[{ ...main, accessibilityLabel: `${main.label} ${waybill}` }]}
    />
  );
}

export function StalledRow({ shipment }: Props) {
  const { dayOf } = useFormat();
  const { customerName, currentBranchName, destName, movedAt } = shipment;
  const place = currentBranchName
    ? `At ${currentBranchName}`
    : `To ${destName}`;
  return (
    <ShipmentRow
      shipment={shipment}
      subtitle={dotted(`${place} since ${dayOf(movedAt)}`, customerName)}
    />
  );
}
