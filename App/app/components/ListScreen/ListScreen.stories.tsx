import { useState } from 'react';

import { dialogs, Footer, ListScreen, Row, ScanField } from '..';

export default {
  title: 'ListScreen',
  parameters: {
    placement: { backTitle: 'Loading', leave: () => dialogs.toast('Back') },
  },
};

const waybills = Array.from(
  { length: 1000 },
  (_, index) => `DEL${String(index + 1).padStart(6, '0')}`,
);
const empty = {
  icon: 'package-variant-closed',
  title: 'No bookings yet',
} as const;

export function Checklist() {
  const [ticked, setTicked] = useState<string[]>([]);
  const toggle = (waybill: string) =>
    setTicked(
      ticked.includes(waybill)
        ? ticked.filter(other => other !== waybill)
        : [...ticked, waybill],
    );
  return (
    <ListScreen
      title="DEL → BOM"
      subtitle="HR55 AB 4821 · Northline Carriers · Open"
      pinned={<ScanField onScan={toggle} />}
      items={waybills}
      keyOf={String}
      listTitle={`${ticked.length} of 1000 loaded`}
      listAction={{ label: 'Select all', onPress: () => setTicked(waybills) }}
      renderItem={waybill => (
        <Row
          mono
          title={waybill}
          subtitle="Lotus Textiles"
          value="1 pc"
          subValue="6 kg"
          checked={ticked.includes(waybill)}
          onPress={() => toggle(waybill)}
        />
      )}
      empty={empty}
      footer={
        <Footer
          label="Loaded"
          value={`${ticked.length} pcs`}
          action={{
            label: 'Finalise',
            onPress: () => dialogs.toast('Pressed'),
          }}
        />
      }
    />
  );
}

export function Sections() {
  const [query, setQuery] = useState('');
  return (
    <ListScreen
      title="Bookings"
      search={{ placeholder: 'Waybill', onSearch: setQuery }}
      items={waybills.filter(waybill => waybill.includes(query))}
      keyOf={String}
      sectionOf={waybill => (waybill < 'DEL000004' ? 'Today' : 'Yesterday')}
      renderItem={waybill => (
        <Row mono title={waybill} subtitle="Kaveri Foods · DEL → MAA" />
      )}
      empty={empty}
    />
  );
}
