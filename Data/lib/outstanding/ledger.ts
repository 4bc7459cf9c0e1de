import { type Day, formatDate } from '../core';
import type { PartyKind } from '../parties';
import { PAYMENT_METHOD_LABELS, type PaymentMethod } from '../payments';

import type { LedgerKind } from './terms';

/** More than this is refused as a PDF, and can be exported as CSV. */
export const MOST_STATEMENT_LINES = 5000;

const TITLES: Record<PartyKind, Record<LedgerKind, string>> = {
  CUSTOMER: {
    DOCUMENT: 'Invoice',
    VOID: 'Invoice voided',
    PAYMENT: 'Receipt',
    REFUND: 'Refund',
    REVERSAL: 'Receipt reversed',
  },
  VENDOR: {
    DOCUMENT: 'Bill',
    VOID: 'Bill voided',
    PAYMENT: 'Payment',
    REFUND: 'Refund received',
    REVERSAL: 'Payment reversed',
  },
};

interface Entry {
  kind: LedgerKind;
  date: Day;
  note: string;
  documentDate: Day | null;
  dueDate: Day | null;
  method: PaymentMethod | null;
}

function detailOf({ kind, date, note, documentDate, dueDate, method }: Entry) {
  if (kind === 'PAYMENT' && method) return PAYMENT_METHOD_LABELS[method];
  if (kind !== 'DOCUMENT' || !documentDate || !dueDate) return note;
  // One dated in a closed period enters the books on a later day.
  return documentDate === date
    ? `Due ${formatDate(dueDate)}`
    : `Dated ${formatDate(documentDate)}, due ${formatDate(dueDate)}`;
}

export const describeLedgerEntry = (party: PartyKind, entry: Entry) => ({
  title: TITLES[party][entry.kind],
  detail: detailOf(entry),
});

/** What a balance means, since a negative one is easy to misread. */
export function ledgerBalanceLabel(party: PartyKind, balance: string) {
  if (balance.startsWith('-')) return 'Paid in advance';
  return party === 'CUSTOMER' ? 'Receivable' : 'Payable';
}
