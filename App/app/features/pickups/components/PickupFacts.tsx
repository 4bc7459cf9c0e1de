import { type Pickup, type PickupSummary } from '@haulbook/data';

import { Banner, Group, Row } from '@app/components';
import { CallRow } from '@app/features/dock';

export function PickupFacts({
  pickup,
}: {
  pickup: PickupSummary & Partial<Pickup>;
}) {
  const { contact, failReason, vendorName } = pickup;
  return (
    <>
      {failReason && (
        <Banner tone="danger" title="Failed:">
          {failReason}
        </Banner>
      )}
      <Group>
        <Row icon="map-marker" title={pickup.address} />
        {contact && <CallRow contact={contact} subtitle={contact.name} />}
        <Row icon="truck" title={pickup.assignee} subtitle={vendorName} />
      </Group>
    </>
  );
}
