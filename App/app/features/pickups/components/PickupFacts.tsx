import { Linking } from 'react-native';

import { formatPhone, type Pickup, type PickupSummary } from '@haulbook/data';

import { Banner, Group, Row } from '@app/components';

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
        {contact && (
          <Row
            icon="phone"
            title={formatPhone(contact.phone)}
            tone="accent"
            subtitle={contact.name}
            accessibilityLabel={`Call ${contact.name}`}
            onPress={() => Linking.openURL(`tel:${contact.phone}`)}
          />
        )}
        <Row icon="truck" title={pickup.assignee} subtitle={vendorName} />
      </Group>
    </>
  );
}
