import {
  PAYMENT_MODE_LABELS,
  SERVICE_TYPE_LABELS,
  type ShipmentContact,
  type ShipmentSummary,
} from '@haulbook/data';

import { Group, Row, useFormat } from '@app/components';
import { addressOf, CallRow } from '@app/features/dock';

export function ContactGroup({
  title,
  contact,
}: {
  title: string;
  contact: ShipmentContact;
}) {
  return (
    <Group title={title}>
      <Row title={contact.name} subtitle={addressOf(contact)} />
      <CallRow contact={contact} />
    </Group>
  );
}

export function ShipmentFacts({ shipment }: { shipment: ShipmentSummary }) {
  const format = useFormat();
  return (
    <>
      <ContactGroup title="Consignor" contact={shipment.consignor} />
      <Group title="Packages">
        {shipment.packages.map((line, index) => (
          <Row
            key={index}
            title={line.description || `Line ${index + 1}`}
            subtitle={`${line.lengthCm} × ${line.widthCm} × ${line.heightCm} cm`}
            value={`${line.count} × ${format.weight(line.weightKg)}`}
          />
        ))}
        <Row
          title="Actual weight"
          value={format.weight(shipment.actualWeightKg)}
        />
        <Row
          strong
          title="Chargeable weight"
          value={format.weight(shipment.chargeableWeightKg)}
        />
      </Group>
      <Group title="Charges">
        <Row strong title="Freight" value={format.money(shipment.freight)} />
        <Row
          title="Payment"
          value={PAYMENT_MODE_LABELS[shipment.paymentMode]}
        />
        <Row
          title="Service"
          value={SERVICE_TYPE_LABELS[shipment.serviceType]}
        />
        <Row
          title="Declared value"
          value={format.money(shipment.declaredValue)}
        />
      </Group>
    </>
  );
}
