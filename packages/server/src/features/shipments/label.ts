import {
  formatDate,
  formatMoney,
  formatPhone,
  formatWeight,
  isPositive,
  PAYMENT_MODE_LABELS,
  type Region,
  SERVICE_TYPE_LABELS,
  type Shipment,
  type ShipmentContact,
} from '@haulbook/data';

import type { Store } from '../../db';
import type { FileAnswer } from '../../http';
import { renderLabel, type WaybillLabel } from '../../pdf';

import { getShipment } from './detail';

const addressOf = ({ name, address, city, phone }: ShipmentContact) => ({
  name,
  lines: [[address, city].filter(Boolean).join(', '), formatPhone(phone)],
});

/** Only "To pay" is collected at the door, so only that prints an amount. */
function paymentOf(
  { paymentMode, toCollect, status }: Shipment,
  region: Region,
): WaybillLabel['payment'] {
  if (status === 'CANCELLED') {
    return { label: 'Do not ship', value: 'Cancelled', strong: true };
  }
  if (paymentMode !== 'TO_PAY') {
    return { label: 'Payment', value: PAYMENT_MODE_LABELS[paymentMode] };
  }
  return toCollect && isPositive(toCollect)
    ? { label: 'Collect', value: formatMoney(toCollect, region), strong: true }
    : { label: 'Payment', value: 'Nothing to collect' };
}

export async function getShipmentLabel(
  store: Store,
  { id }: { id: string },
): Promise<FileAnswer> {
  const { org } = store;
  const shipment = await getShipment(store, id);
  return {
    name: shipment.waybill,
    content: () =>
      renderLabel({
        carrier: org.name,
        waybill: shipment.waybill,
        pieces: shipment.pieces,
        service: SERVICE_TYPE_LABELS[shipment.serviceType],
        destination: { code: shipment.destCode, name: shipment.destName },
        consignee: addressOf(shipment.consignee),
        consignor: addressOf(shipment.consignor),
        facts: [
          { label: 'Origin', value: shipment.originCode },
          { label: 'Booked', value: formatDate(shipment.bookedOn) },
          {
            label: 'Weight',
            value: formatWeight(shipment.actualWeightKg, org),
          },
          {
            label: 'Charged',
            value: formatWeight(shipment.chargeableWeightKg, org),
          },
        ],
        payment: paymentOf(shipment, org),
      }),
  };
}
