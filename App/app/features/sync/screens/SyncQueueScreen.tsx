import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@app/api';
import {
  Banner,
  Button,
  ListScreen,
  Pill,
  Row,
  Text,
  useFormat,
} from '@app/components';
import { useAppSelector } from '@app/redux';
import { space } from '@app/theme';

import { queuePill } from '../components/pill';
import { useMendActions } from '../hooks/useMendActions';
import { useQueue } from '../hooks/useSync';
import { heldBack, type QueuedItem } from '../queue/item';
import { selectQueued } from '../slice';

function titleOf(item: QueuedItem) {
  if (item.name === 'createShipment') return 'Booking';
  if (item.name === 'createPayment') {
    return item.input.body.direction === 'IN' ? 'Receipt' : 'Vendor payment';
  }
  return 'Shipment update';
}

function QueueRow({ item, isHeld }: { item: QueuedItem; isHeld: boolean }) {
  const format = useFormat();
  const actions = useMendActions()(item);
  return (
    <Row
      title={`${titleOf(item)} · ${format.dateTime(item.queuedAt)}`}
      subtitle={item.summary}
      pill={<Pill {...queuePill(item)} />}
    >
      {item.refusal && (
        <Text variant="callout" tone="danger">
          {item.refusal.detail}
        </Text>
      )}
      {isHeld && (
        <Text variant="callout" tone="muted">
          Goes once the refused item before it is mended.
        </Text>
      )}
      <View style={styles.actions}>
        {actions.map(
          action =>
            action && <Button key={action.label} kind="plain" {...action} />,
        )}
      </View>
    </Row>
  );
}

export function SyncQueueScreen() {
  const items = useAppSelector(selectQueued);
  const setback = useAppSelector(state => state.queue.setback);
  const isOnline = useIsOnline();
  const queue = useQueue();
  const held = heldBack(items);
  const hasWaiting = items.some(item => !item.refusal && !held.has(item.id));
  return (
    <ListScreen
      title="Sync"
      actions={[
        hasWaiting && { label: 'Send now', onPress: () => queue().flush() },
      ]}
      items={items}
      keyOf={item => item.id}
      renderItem={item => <QueueRow item={item} isHeld={held.has(item.id)} />}
      empty={{
        icon: 'cloud-check-outline',
        title: 'Everything is sent',
        message:
          'Bookings, status changes and payments made without a connection wait here, and go by themselves.',
      }}
    >
      {isOnline && hasWaiting && setback ? (
        <Banner tone="warning">{`${setback}. Trying again by itself.`}</Banner>
      ) : null}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l },
});
