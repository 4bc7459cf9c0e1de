import { useState } from 'react';

import {
  consigneeInput,
  consignorInput,
  formatPhone,
  type ShipmentContact,
} from '@haulbook/data';

import {
  type Action,
  dotted,
  FormScreen,
  Group,
  type Maybe,
  PickerField,
  Sheet,
  TextField,
  useField,
  useFormat,
  useSchemaForm,
} from '@app/components';
import { addressOf } from '@app/features/dock';

import type { BookingForm } from '../booking-values';

const ENDS = {
  consignor: {
    label: 'Consignor',
    about: 'Who sends it.',
    schema: consignorInput,
  },
  consignee: {
    label: 'Consignee',
    about: 'Who receives it.',
    schema: consigneeInput,
  },
};

type End = keyof typeof ENDS;

interface SheetProps {
  end: End;
  contact: ShipmentContact;
  onDone: (contact: ShipmentContact) => void;
  onClose: () => void;
}

function ContactSheet({ end, contact, onDone, onClose }: SheetProps) {
  const { label, about, schema } = ENDS[end];
  const form = useSchemaForm(schema(useFormat().country), {
    defaultValues: { ...contact, phone: formatPhone(contact.phone) },
    onSubmit(typed) {
      onDone(typed);
      onClose();
    },
  });
  const { control } = form;
  return (
    <Sheet title={label} onClose={onClose}>
      <FormScreen title={label} saveLabel="Done" form={form}>
        <Group footer={`${about} This is printed on the label.`}>
          <TextField control={control} name="name" label="Name" kind="name" />
          <TextField
            control={control}
            name="phone"
            label="Phone"
            kind="phone"
          />
          <TextField
            control={control}
            name="address"
            label="Address"
            kind="multiline"
          />
          <TextField control={control} name="city" label="City" kind="name" />
        </Group>
      </FormScreen>
    </Sheet>
  );
}

interface Props {
  control: BookingForm['control'];
  name: End;
  disabled: boolean;
  action?: Maybe<Action>;
  onChange?: (contact: ShipmentContact) => void;
}

/** One end of a booking: a line in the form, and a sheet to type it in. */
export function ContactField({
  control,
  name,
  disabled,
  action,
  onChange,
}: Props) {
  const field = useField({ control, name });
  const contact = field.value as ShipmentContact;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...{ control, name, disabled }}
        label={ENDS[name].label}
        hint={dotted(contact.name, addressOf(contact))}
        placeholder={contact.name ? '' : 'Add'}
        actions={[action]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ContactSheet
          end={name}
          contact={contact}
          onDone={typed => {
            field.onChange(typed);
            onChange?.(typed);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
