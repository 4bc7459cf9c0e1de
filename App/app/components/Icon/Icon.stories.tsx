import { Icon, Stack } from '..';

export default { title: 'Icon' };

export const Tones = () => (
  <Stack row>
    <Icon name="package-variant-closed" tone="accent" />
    <Icon name="calendar-clock" tone="warning" />
    <Icon name="truck-fast" tone="transit" />
    <Icon name="alert-circle" tone="danger" />
  </Stack>
);
