import { z } from 'zod';

import { field, phoneIn } from '@haulbook/data';

import {
  AmountCell,
  Cells,
  DateField,
  DateTimeField,
  dialogs,
  Footer,
  FormScreen,
  Group,
  NumberCell,
  NumberField,
  optionsOf,
  Row,
  SegmentsField,
  SelectField,
  TextField,
  TimeField,
  useSchemaForm,
} from '..';

export default {
  title: 'FormScreen',
  parameters: {
    placement: { isModal: true, leave: () => dialogs.toast('Cancelled') },
  },
};

const directions = optionsOf({
  IN: 'Received from customer',
  OUT: 'Paid to vendor',
});
const methods = optionsOf({ CASH: 'Cash', CHEQUE: 'Cheque' });

const schema = z.object({
  direction: z.string(),
  amount: field.positiveMoney,
  date: field.day,
  from: field.timeOfDay.optional(),
  departAt: field.instant.optional(),
  method: field.text(),
  reference: field.optionalText(),
  phone: phoneIn('IN'),
  count: field.wholeNumber(1, 99),
  weightKg: field.decimal(3, '50000'),
  lengthCm: field.wholeNumber(1, 2000),
  note: field.optionalText(),
  allocated: field.money.optional(),
});

export function EveryField() {
  const form = useSchemaForm(schema, {
    defaultValues: {
      direction: 'IN',
      amount: '3000.00',
      date: '2027-01-06',
      method: 'CASH',
      reference: 'UTR 88412',
      count: 1,
      weightKg: '2',
      lengthCm: 50,
      note: '',
    },
    onSubmit: values =>
      dialogs.alert({
        title: 'Saved',
        message: JSON.stringify(values, null, 1),
      }),
  });
  const { control } = form;
  return (
    <FormScreen
      title="Every Field"
      form={form}
      footer={<Footer label="Amount" value={form.watch('amount')} />}
    >
      <SegmentsField
        control={control}
        name="direction"
        label="Direction"
        options={directions}
      />
      <Group>
        <NumberField
          control={control}
          name="amount"
          label="Amount"
          kind="money"
          prominent
        />
        <DateField control={control} name="date" label="Date" />
        <TimeField control={control} name="from" label="From" />
        <DateTimeField control={control} name="departAt" label="Departs" />
        <SelectField
          control={control}
          name="method"
          label="Method"
          options={methods}
        />
        <TextField
          control={control}
          name="reference"
          label="Reference"
          kind="code"
        />
        <TextField control={control} name="phone" label="Phone" kind="phone" />
      </Group>
      <Group title="Packages">
        <Cells>
          <NumberCell
            control={control}
            name="count"
            label="Pieces"
            kind="integer"
          />
          <NumberCell
            control={control}
            name="weightKg"
            label="kg each"
            kind="decimal"
          />
          <NumberCell
            control={control}
            name="lengthCm"
            label="L cm"
            kind="integer"
          />
        </Cells>
        <TextField
          control={control}
          name="note"
          label="Note"
          kind="multiline"
        />
        <Row
          mono
          title="INV-58"
          subtitle="Due 19 Jan · open ₹1,180.00"
          trailing={
            <AmountCell
              control={control}
              name="allocated"
              label="Amount for INV-58"
            />
          }
        />
      </Group>
    </FormScreen>
  );
}
