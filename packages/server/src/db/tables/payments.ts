import type {
  Day,
  Direction,
  Instant,
  LedgerKind,
  PaymentMethod,
} from '@haulbook/data';

import type { Bit, Hundredths, InOrganisation } from './columns';

export interface PaymentRow extends InOrganisation {
  id: string;
  seq: number;
  direction: Direction;
  partyId: string;
  date: Day;
  amount: Hundredths;
  method: PaymentMethod;
  reference: string;
  /** The reference after `foldForSearch`. */
  searchReference: string;
  /** The shipment that it was collected for. */
  shipmentId: string | null;
  /** Held for that shipment's invoice, which isn't issued yet. */
  waiting: Bit;
  /** The sum of its allocations. */
  allocated: Hundredths;
  refunded: Hundredths;
  /** `amount - allocated - refunded`, and zero once reversed. */
  unallocated: Hundredths;
  reversedOn: Day | null;
  reverseReason: string | null;
  /** Cleared by any later correction, so that it comes up in the next period. */
  reconciliationId: string | null;
  userId: string;
  createdAt: Instant;
}

/** Appended, never rewritten: taking one back appends its negative. */
export interface AllocationRow extends InOrganisation {
  seq: number;
  paymentId: string;
  docId: string;
  amount: Hundredths;
  date: Day;
}

/** Appended with every change of a party's balance, never rewritten. */
export interface LedgerEntryRow extends InOrganisation {
  seq: number;
  partyId: string;
  date: Day;
  kind: LedgerKind;
  docId: string | null;
  paymentId: string | null;
  /** Documents, refunds and reversals add; payments and voids are negative. */
  amount: Hundredths;
  /** The reason for a void, refund or reversal. */
  note: string;
}

export interface PaymentTables {
  payments: PaymentRow;
  allocations: AllocationRow;
  ledgerEntries: LedgerEntryRow;
}
