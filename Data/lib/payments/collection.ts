import {
  addMoney,
  isPositive,
  maxMoney,
  minMoney,
  type Money,
  NO_MONEY,
  subtractMoney,
  sumMoney,
  taxOn,
} from '../core';
import type { PaymentMode, ShipmentStatus } from '../shipments';

/** Receipts for a cancelled or returned shipment are ordinary advances. */
export const keepsItsReceipts = (status: ShipmentStatus) =>
  status !== 'CANCELLED' && status !== 'RETURNED';

export const takesCollections = (shipment: {
  paymentMode: PaymentMode;
  status: ShipmentStatus;
}) => shipment.paymentMode !== 'CREDIT' && keepsItsReceipts(shipment.status);

export interface CollectionState {
  freight: Money;
  /** The invoice's once it is issued, and the organisation's until then. */
  taxRatePct: string;
  /** Receipts that name it, apart from what was refunded or went elsewhere. */
  collected: Money;
  /** Null until it is on an issued invoice, which others may have paid. */
  invoiceBalance: Money | null;
}

export function leftToCollect(state: CollectionState): Money {
  const { freight, taxRatePct, collected, invoiceBalance } = state;
  const due = addMoney(freight, taxOn(freight, taxRatePct));
  const unpaid = maxMoney(NO_MONEY, subtractMoney(due, collected));
  return minMoney(unpaid, invoiceBalance ?? unpaid);
}

/**
 * Shipments round their tax one by one and an invoice rounds once, so together
 * they can ask a few cents more than it does. Whoever pays the figure on the
 * label must not be refused for that: the cents become an advance.
 */
export function mostToCollect(state: CollectionState, invoiceLines: Money[]) {
  const { invoiceBalance, taxRatePct } = state;
  if (!invoiceBalance || !isPositive(invoiceBalance)) {
    return leftToCollect(state);
  }
  const roundedUp = subtractMoney(
    sumMoney(invoiceLines.map(amount => taxOn(amount, taxRatePct))),
    taxOn(sumMoney(invoiceLines), taxRatePct),
  );
  return leftToCollect({
    ...state,
    invoiceBalance: addMoney(invoiceBalance, maxMoney(NO_MONEY, roundedUp)),
  });
}
