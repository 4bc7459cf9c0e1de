import { useMemo, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { matchesSearch } from '@haulbook/data';

import {
  type FieldProps,
  PickerField,
  PickerSheet,
  useField,
} from '@app/components';

import type { Choice } from '../regions';

interface Props<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  listChoices: () => Choice[];
  onChange?: (value: string) => void;
}

/** One of a long, fixed list, found by searching. */
export function ChoiceField<Values extends FieldValues, Output>({
  listChoices,
  onChange,
  ...props
}: Props<Values, Output>) {
  const field = useField(props);
  const choices = useMemo(() => listChoices(), [listChoices]);
  const [isOpen, setIsOpen] = useState(false);
  const [q, setQ] = useState('');
  const chosen = choices.find(({ value }) => value === field.value);
  return (
    <>
      <PickerField
        {...props}
        text={chosen?.label ?? field.value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={props.label}
          search={{ placeholder: 'Search', onSearch: setQ }}
          items={choices.filter(({ label, detail }) =>
            matchesSearch(`${label} ${detail}`, q),
          )}
          keyOf={({ value }) => value}
          rowOf={({ label, detail }) => ({ title: label, subtitle: detail })}
          selectedKey={field.value}
          empty={{ icon: 'magnify', title: 'No matches' }}
          onPick={({ value }) => {
            field.onChange(value);
            onChange?.(value);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
