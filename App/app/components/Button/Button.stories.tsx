import { Button, dialogs } from '..';

export default { title: 'Button' };

const onPress = () => dialogs.toast('Pressed');

export const Kinds = () => (
  <>
    <Button label="Finalise" onPress={onPress} />
    <Button
      kind="tinted"
      icon="printer"
      label="Print label"
      onPress={onPress}
    />
    <Button kind="plain" label="Select all" onPress={onPress} />
    <Button destructive label="Void invoice" onPress={onPress} />
    <Button disabled label="Mark period reconciled" onPress={onPress} />
    <Button
      label="Fails, and offers Retry"
      onPress={() => Promise.reject({ detail: 'Connection needed' })}
    />
  </>
);
