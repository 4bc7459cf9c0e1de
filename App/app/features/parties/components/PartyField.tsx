import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { Party, PartyKind } from '@haulbook/data';

import { type FieldProps, PickerField, useField } from '@app/components';

import { useParty } from '../hooks/useParties';

import { PartyPicker } from './PartyPicker';

interface Props<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  kind: PartyKind;
  /** It can be cleared, and then holds "". */
  optional?: boolean;
  /** For invoices and payments, which a deactivated party still takes. */
  includeInactive?: boolean;
  onChange?: (party?: Party) => void;
}

/** Holds a party's id. A new party can be added without leaving the form. */
export function PartyField<Values extends FieldValues, Output>({
  kind,
  optional,
  includeInactive,
  onChange,
  ...props
}: Props<Values, Output>) {
  const field = useField(props);
  const party = useParty(field.value);
  const [isOpen, setIsOpen] = useState(false);

  function choose(chosen?: Party) {
    if (chosen && chosen.id === field.value) return;
    field.onChange(chosen?.id ?? '');
    onChange?.(chosen);
  }

  return (
    <>
      <PickerField
        {...props}
        text={field.value ? (party?.name ?? '…') : ''}
        placeholder={optional ? 'None' : undefined}
        actions={[
          optional &&
            Boolean(field.value) &&
            !props.disabled && {
              label: 'Clear',
              accessibilityLabel: `Clear ${props.label}`,
              onPress: () => choose(),
            },
        ]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PartyPicker
          {...{ kind, includeInactive }}
          selectedId={field.value}
          onPick={choose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
