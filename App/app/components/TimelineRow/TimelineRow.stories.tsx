import { Group, TimelineRow } from '..';

export default { title: 'TimelineRow' };

export const Timeline = () => (
  <Group title="Timeline">
    <TimelineRow
      current
      title="Out for delivery"
      detail="Today 09:12 · Mumbai · BOM desk"
    />
    <TimelineRow
      title="At branch"
      detail="Today 06:40 · Mumbai · BOM dock"
      note="One carton is dented."
    />
  </Group>
);
