import { dialogs, IconButton } from '..';

export default { title: 'IconButton' };

export const Share = () => (
  <IconButton
    icon="export-variant"
    label="Share PDF"
    onPress={() => dialogs.toast('Shared')}
  />
);
