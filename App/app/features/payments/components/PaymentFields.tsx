import { PAYMENT_METHOD_LABELS } from '@haulbook/data';

import {
  DateField,
  NumberField,
  optionsOf,
  SelectField,
  TextField,
  useFormat,
} from '@app/components';

import type { PaymentForm } from '../form';

export function PaymentFields({ control }: Pick<PaymentForm, 'control'>) {
  const { today } = useFormat();
  return (
    <>
      <NumberField
        control={control}
        name="amount"
        label="Amount"
        kind="money"
        prominent
      />
      <DateField control={control} name="date" label="Date" max={today} />
      <SelectField
        control={control}
        name="method"
        label="Method"
        options={optionsOf(PAYMENT_METHOD_LABELS)}
      />
      <TextField
        control={control}
        name="reference"
        label="Reference"
        kind="code"
        placeholder="Optional"
      />
    </>
  );
}
