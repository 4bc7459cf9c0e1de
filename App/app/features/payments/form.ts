import { z } from 'zod';

import {
  type Allocation,
  type Day,
  field,
  type FieldError,
  isPositive,
  type Money,
  PAYMENT_SIDES,
  paymentInput,
  Refusal,
} from '@haulbook/data';

import type { SchemaForm } from '@app/components';

export const paymentFormSchema = paymentInput
  .omit({ id: true, allocations: true, autoAllocate: true })
  .extend({
    /** What goes to each document, by its id. */
    shares: z.record(z.string(), field.money.or(z.literal('')).optional()),
  });

export type PaymentValues = z.input<typeof paymentFormSchema>;
export type PaymentEntry = z.output<typeof paymentFormSchema>;
export type PaymentForm = SchemaForm<PaymentValues, PaymentEntry>;
export type Shares = PaymentValues['shares'];

export const blankPayment = (today: Day): PaymentValues => ({
  direction: 'IN',
  partyId: '',
  date: today,
  amount: '',
  method: 'BANK_TRANSFER',
  reference: '',
  shares: {},
});

export const toShares = (
  allocations: { docId: string; amount: Money }[],
): Shares =>
  Object.fromEntries(allocations.map(({ docId, amount }) => [docId, amount]));

/** Given the open documents, it leaves out shares of any that are no longer on screen. */
export function toAllocations(
  { direction, shares }: Pick<PaymentValues, 'direction' | 'shares'>,
  documents: { id: string }[] | undefined,
): Allocation[] {
  const { docType } = PAYMENT_SIDES[direction];
  const ids = documents?.map(({ id }) => id) ?? Object.keys(shares);
  return ids.flatMap(docId => {
    const amount = shares[docId];
    return amount && isPositive(amount) ? [{ docType, docId, amount }] : [];
  });
}

/** A request names an allocation by its place, and the form by its document. */
export function atShares(thrown: unknown, allocations: Allocation[]) {
  const { status, code, detail, errors } = thrown as Refusal;
  if (!errors) return thrown;
  const moved = errors.map(({ path, message }): FieldError => {
    const [, index] = /^allocations\.(\d+)\./.exec(path) ?? [];
    const allocation = allocations[Number(index)];
    return { path: allocation ? `shares.${allocation.docId}` : path, message };
  });
  return new Refusal(status, code, detail, moved);
}
