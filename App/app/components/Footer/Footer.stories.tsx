import { dialogs, Footer } from '..';

export default { title: 'Footer' };

export const Kinds = () => (
  <>
    <Footer
      label="4 shipments"
      value="16 pcs · 316.5 kg"
      action={{ label: 'Finalise', onPress: () => dialogs.toast('Pressed') }}
    />
    <Footer
      label="Allocated"
      value="₹3,000.00"
      aside={{ label: 'Unallocated', value: '₹0.00', tone: 'success' }}
    />
    <Footer
      label="Chargeable weight"
      value="12 kg"
      notes={['Actual 2 kg', 'Volumetric 12 kg']}
    />
  </>
);
