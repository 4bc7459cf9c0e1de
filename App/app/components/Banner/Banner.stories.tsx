import { Banner, dialogs } from '..';

export default { title: 'Banner' };

const onPress = () => dialogs.toast('Pressed');

export const Tones = () => (
  <>
    <Banner tone="warning" icon="wifi-off" title="Offline">
      · as of 10:42 · 1 waiting to sync
    </Banner>
    <Banner tone="danger" title="DEL000130">
      is bound for MAA, not BOM
    </Banner>
    <Banner tone="success" title="DEL000132">
      is loaded
    </Banner>
    <Banner action={{ label: 'Use advance', onPress }}>
      This customer has paid ₹200.00 ahead.
    </Banner>
  </>
);
