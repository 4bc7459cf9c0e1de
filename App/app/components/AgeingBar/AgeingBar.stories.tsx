import { AgeingBar, dialogs, Group, Row, Text } from '..';

export default { title: 'AgeingBar' };

const ageing = {
  notDue: '210400.00',
  days0to30: '160110.00',
  days31to60: '70000.00',
  days61to90: '34200.00',
  over90: '20000.00',
  unallocated: '12400.00',
};

export const Outstanding = () => (
  <>
    <Group padded>
      <Text variant="caption" tone="muted">
        Receivable
      </Text>
      <Text variant="figure">₹4,82,310.00</Text>
      <AgeingBar legend ageing={ageing} />
    </Group>
    <Group title="Customers">
      <Row
        strong
        title="Kaveri Foods"
        value="₹4,82,310.00"
        onPress={() => dialogs.toast('Pressed')}
      >
        <AgeingBar ageing={ageing} fullAt="700000.00" />
      </Row>
    </Group>
  </>
);
