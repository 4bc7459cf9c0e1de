import type { Day, Money } from '../core';
import type { Allocatable, Direction } from '../payments';

/** What the rules need to know of a payment that isn't reversed. */
export interface PaymentFacts {
  id: string;
  /** The order of recording. */
  seq: number;
  direction: Direction;
  partyId: string;
  partyName: string;
  date: Day;
  amount: Money;
  unallocated: Money;
  reference: string;
  shipmentId: string | null;
  /** Held for its shipment's invoice. */
  waiting: boolean;
  reconciled: boolean;
}

export interface DocumentFacts extends Allocatable {
  partyId: string;
  total: Money;
}

export interface PeriodPayment extends PaymentFacts {
  /** The documents that it pays. */
  paid: DocumentFacts[];
}

export interface BilledManifest {
  id: string;
  number: string;
  vendorCost: Money;
  bills: DocumentFacts[];
}

export const oldestPaymentFirst = (a: PaymentFacts, b: PaymentFacts) =>
  Number(a.date > b.date) - Number(a.date < b.date) || a.seq - b.seq;
