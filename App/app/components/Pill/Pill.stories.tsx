import { Pill, Stack } from '..';

export default { title: 'Pill' };

export const Tones = () => (
  <Stack row>
    <Pill label="Booked" />
    <Pill label="Picked up" tone="info" />
    <Pill label="In transit" tone="transit" />
    <Pill label="Delivered" tone="success" />
    <Pill label="Waiting" tone="warning" />
    <Pill label="Short" tone="danger" />
  </Stack>
);
