import { Pill, Stack } from '..';

export default { title: 'Stack' };

export const InARow = () => (
  <Stack row>
    <Pill label="Out for delivery" tone="info" />
    <Pill label="To pay: collect ₹1,180.00" tone="warning" />
  </Stack>
);
