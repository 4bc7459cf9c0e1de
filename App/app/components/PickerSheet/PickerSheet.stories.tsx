import { useState } from 'react';

import { Button, PickerSheet } from '..';

export default { title: 'PickerSheet' };

const firms = ['Kaveri Foods', 'Lotus Textiles', 'Orion Auto Parts'];

export function Customer() {
  const [isOpen, setOpen] = useState(false);
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<string>();
  return (
    <>
      <Button
        label={chosen ?? 'Choose a customer'}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title="Customer"
          search={{ placeholder: 'Name', onSearch: setQuery }}
          items={firms.filter(firm => firm.includes(query))}
          keyOf={String}
          rowOf={title => ({ title })}
          selectedKey={chosen}
          onPick={setChosen}
          onClose={() => setOpen(false)}
          empty={{ icon: 'account-group', title: 'No customers yet' }}
        />
      )}
    </>
  );
}
