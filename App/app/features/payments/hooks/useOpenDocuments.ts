import { useState } from 'react';

import {
  isPositive,
  oldestDocumentFirst,
  subtractMoney,
  sumMoney,
} from '@haulbook/data';

import { useWholeList } from '@app/api';
import { useQueued } from '@app/features/sync';

/** A party's invoices or bills, oldest first, less what unsent payments will pay. */
export function useOpenDocuments(partyId: string, queuedId?: string) {
  const { items, state } = useWholeList(
    'listOpenDocuments',
    partyId && { query: { partyId } },
    {
      matches: document => document.partyId === partyId,
      compare: oldestDocumentFirst,
    },
  );
  const queued = useQueued('createPayment');
  // The form's own payment passes through the queue as it is saved.
  const [earlier] = useState(() => new Set(queued.map(item => item.id)));
  const unsent = queued
    .filter(({ id, refusal }) => earlier.has(id) && id !== queuedId && !refusal)
    .flatMap(item => item.input.body.allocations ?? []);
  const documents = items
    ?.map(document => {
      const coming = unsent.filter(({ docId }) => docId === document.id);
      if (coming.length === 0) return document;
      const paid = sumMoney(coming.map(({ amount }) => amount));
      return { ...document, balance: subtractMoney(document.balance, paid) };
    })
    .filter(document => isPositive(document.balance));
  return { documents, state: partyId ? state : undefined };
}
