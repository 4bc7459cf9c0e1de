import { useState } from 'react';

import { MenuButton } from '@app/components';
import { PartyPicker, useParty } from '@app/features/parties';

interface Props {
  value: string | undefined;
  onChange: (customerId: string | undefined) => void;
}

export function CustomerFilter({ value, onChange }: Props) {
  const [isChoosing, setIsChoosing] = useState(false);
  const customer = useParty(value);
  return (
    <>
      <MenuButton
        label="Customer"
        text={value ? (customer?.name ?? '…') : 'Anyone'}
        items={[
          {
            label: 'Anyone',
            selected: !value,
            onPress: () => onChange(undefined),
          },
          {
            label: 'Choose a customer…',
            selected: Boolean(value),
            onPress: () => setIsChoosing(true),
          },
        ]}
      />
      {isChoosing && (
        <PartyPicker
          kind="CUSTOMER"
          includeInactive
          existingOnly
          selectedId={value}
          onPick={party => onChange(party.id)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
