import { Text } from '..';

export default { title: 'Text' };

export const Scale = () => (
  <>
    <Text variant="figure">₹4,82,310.00</Text>
    <Text variant="title">Needs attention</Text>
    <Text>
      Body, with a <Text mono>DEL000123</Text> inside
    </Text>
    <Text variant="caption" tone="muted">
      <Text tone="danger">38 days overdue</Text> · open ₹1,770.00
    </Text>
  </>
);
