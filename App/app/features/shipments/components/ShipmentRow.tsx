import type { ShipmentBrief } from '@haulbook/data';

import { Pill, Row, useFormat } from '@app/components';
import { queuePill } from '@app/features/sync';
import { useAppNavigation } from '@app/navigation';

import type { ShownShipment } from '../unsent';
import { joined, unbroken } from '../words';

import { ShipmentStatusPill } from './ShipmentStatusPill';

interface Props {
  shipment: ShipmentBrief &
    Partial<Pick<ShownShipment, 'unsentBooking' | 'unsentEvents'>>;
  /** In place of the customer, route and weight. */
  subtitle?: string;
  /** For a list that isn't grouped by day. */
  dated?: boolean;
}

export function ShipmentRow({ shipment, subtitle, dated }: Props) {
  const navigation = useAppNavigation();
  const format = useFormat();
  const { id, unsentBooking, unsentEvents = [] } = shipment;
  const refusal = [unsentBooking, ...unsentEvents].find(
    item => item?.refusal,
  )?.refusal;
  const facts = joined(
    shipment.customerName,
    unbroken(`${shipment.originCode} → ${shipment.destCode}`),
    unbroken(
      dated
        ? format.day(shipment.bookedOn)
        : format.weight(shipment.chargeableWeightKg),
    ),
  );
  return (
    <Row
      title={shipment.waybill}
      mono={!unsentBooking}
      dimmed={Boolean(unsentBooking)}
      subtitle={subtitle ?? facts}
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
    />
  );
}
