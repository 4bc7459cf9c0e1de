import { useState } from 'react';

import { dialogs, Group, Pill, Row } from '..';

export default { title: 'Group' };

const onPress = () => dialogs.toast('Pressed');

export function Rows() {
  const [on, setOn] = useState(true);
  return (
    <>
      <Group prominent title="Needs attention">
        <Row
          icon="package-variant-closed-remove"
          iconTone="danger"
          title="2 shipments short"
          subtitle="MF000031 · DEL → BOM"
          onPress={onPress}
        />
      </Group>
      <Group title="Today" action={{ label: 'Select all', onPress }}>
        <Row
          dimmed
          title="Pending"
          subtitle="Lotus Textiles · DEL → BOM · 12 kg"
          pill={<Pill label="Waiting" tone="warning" />}
        />
        <Row
          mono
          title="DEL000130"
          subtitle="Kaveri Foods · DEL → MAA · 240 kg"
          pill={<Pill label="Picked up" tone="info" />}
          onPress={onPress}
        />
        <Row
          mono
          title="DEL000132"
          subtitle="Lotus Textiles"
          value="3 pcs"
          subValue="42 kg"
          checked={on}
          onPress={() => setOn(!on)}
        />
        <Row
          title="Orion Auto Parts and Industrial Fasteners Private Limited"
          subtitle="Due 19 Jan"
          value="₹9,99,99,99,999.99"
          onPress={onPress}
        />
      </Group>
      <Group footer="A footer explains the group.">
        <Row
          title="Address"
          value="Plot 14, Okhla Industrial Estate, Phase III, New Delhi"
        />
        <Row
          title="Via this branch"
          subtitle="Include freight bound beyond BOM"
          toggle={{ value: on, onChange: setOn }}
        />
        <Row title="Delete draft" tone="danger" onPress={onPress} />
      </Group>
    </>
  );
}
