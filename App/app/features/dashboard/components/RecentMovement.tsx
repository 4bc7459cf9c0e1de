import { Group, Row, useFormat } from '@app/components';
import { ShipmentRow } from '@app/features/shipments';
import { useAppNavigation } from '@app/navigation';

import type { Figures } from './figures';

export function RecentMovement({ dashboard: { recent }, lists }: Figures) {
  const { push } = useAppNavigation();
  const format = useFormat();
  const seeAll = recent.length > 0 && {
    label: 'See all',
    onPress: () =>
      push('ShipmentList', { title: 'Recent movement', ...lists.recent }),
  };
  return (
    <Group prominent title="Recent movement" action={seeAll}>
      {recent.map(shipment => (
        <ShipmentRow
          key={shipment.id}
          shipment={shipment}
          subtitle={`${shipment.currentBranchName ?? `To ${shipment.destName}`} · ${format.ago(shipment.movedAt)}`}
        />
      ))}
      {recent.length === 0 && (
        <Row
          title="No movement yet"
          subtitle="Shipments show here once they are picked up."
        />
      )}
    </Group>
  );
}
