import { type Allocation, planAllocations } from '@haulbook/data';

import { useFormat, useSchemaForm } from '@app/components';

import {
  atShares,
  type PaymentEntry,
  paymentFormSchema,
  type PaymentValues,
  toAllocations,
} from '../form';

import { useOpenDocuments } from './useOpenDocuments';
import { useShares } from './useShares';

interface Options {
  values: PaymentValues;
  /** The document that the payment was started from. */
  docId?: string;
  queuedId?: string;
  onSave: (entry: PaymentEntry, allocations: Allocation[]) => Promise<void>;
}

/** A form that splits an amount among a party's open documents. */
export function useAllocatingForm({
  values,
  docId,
  queuedId,
  onSave,
}: Options) {
  const format = useFormat();
  const form = useSchemaForm(paymentFormSchema, {
    defaultValues: values,
    onSubmit: save,
  });
  const { documents: oldestFirst, state } = useOpenDocuments(
    form.watch('partyId'),
    queuedId,
  );
  // However many are older, the one that is being paid stays in sight.
  const documents = oldestFirst && [
    ...oldestFirst.filter(({ id }) => id === docId),
    ...oldestFirst.filter(({ id }) => id !== docId),
  ];

  async function save(entry: PaymentEntry): Promise<void> {
    const allocations = toAllocations(entry, documents);
    try {
      if (documents) {
        planAllocations(entry.amount, documents, { allocations }, format);
      }
      await onSave(entry, allocations);
    } catch (thrown) {
      throw atShares(thrown, allocations);
    }
  }

  return { form, documents, state, ...useShares(form, documents, docId) };
}

export type AllocatingForm = ReturnType<typeof useAllocatingForm>;
