import { Button, dialogs, Group, Pill, Row, Screen, TimelineRow } from '..';

export default {
  title: 'Screen',
  parameters: {
    placement: { backTitle: 'Shipments', leave: () => dialogs.toast('Back') },
  },
};

const onPress = () => dialogs.toast('Pressed');

export const Detail = () => (
  <Screen
    monoTitle
    title="DEL000123"
    subtitle="Lotus Textiles · Delhi → Mumbai · 1 piece · 12 kg"
    pills={<Pill label="Out for delivery" tone="info" />}
    actions={[{ label: 'Share label', icon: 'export-variant', onPress }]}
    menu={[{ label: 'Return', onPress }]}
  >
    <Button label="Delivered…" onPress={onPress} />
    <Group title="Timeline">
      <TimelineRow
        current
        title="Out for delivery"
        detail="Today 09:12 · Mumbai · BOM desk"
      />
      <TimelineRow title="At branch" detail="Today 06:40 · Mumbai · BOM dock" />
      <Row title="2 earlier events" tone="accent" onPress={onPress} />
    </Group>
    <Group title="Linked">
      <Row title="Pickup" value="4 Jan, completed" onPress={onPress} />
      <Row title="Manifest" value="MF000031" monoValue onPress={onPress} />
    </Group>
  </Screen>
);

export const Loading = () => (
  <Screen title="Shipment" state={{ isLoading: true, refetch: onPress }} />
);

export const Failed = () => (
  <Screen
    title="Shipment"
    state={{
      isLoading: false,
      error: 'The server took too long.',
      refetch: onPress,
    }}
  />
);
