import type { ShipmentBrief } from '@haulbook/data';

import { dotted, Pill, Row, type RowProps, useFormat } from '@app/components';
import { routeOf, unbroken } from '@app/features/dock';
import { queuePill } from '@app/features/sync';
import { useAppNavigation } from '@app/navigation';

import type { ShownShipment } from '../unsent';

import { ShipmentStatusPill } from './ShipmentStatusPill';

interface Props extends Partial<RowProps> {
  shipment: ShipmentBrief &
    Partial<Pick<ShownShipment, 'unsentBooking' | 'unsentEvents'>>;
  /** For a list that isn't grouped by day. */
  dated?: boolean;
}

export function ShipmentRow({ shipment, dated, ...row }: Props) {
  const navigation = useAppNavigation();
  const format = useFormat();
  const { id, unsentBooking, unsentEvents = [] } = shipment;
  const refusal = [unsentBooking, ...unsentEvents].find(
    item => item?.refusal,
  )?.refusal;
  const facts = dotted(
    shipment.customerName,
    routeOf(shipment.originCode, shipment.destCode),
    dated
      ? unbroken(format.day(shipment.bookedOn))
      : format.weight(shipment.chargeableWeightKg),
  );
  return (
    <Row
      title={shipment.waybill}
      mono={!unsentBooking}
      dimmed={Boolean(unsentBooking)}
      subtitle={facts}
      subValue={
        !unsentBooking && !refusal && unsentEvents.length > 0 && 'Pending'
      }
      pill={
        unsentBooking ? (
          <Pill {...queuePill(unsentBooking)} />
        ) : (
          <ShipmentStatusPill shipment={shipment} />
        )
      }
      error={refusal?.detail}
      onPress={() => navigation.push('ShipmentDetail', { id })}
      {...row}
    />
  );
}
