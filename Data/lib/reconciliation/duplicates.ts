import { type Day, foldForSearch, type Money } from '../core';

interface Comparable {
  seq: number;
  partyId: string;
  amount: Money;
  date: Day;
  reference: string;
  shipmentId: string | null;
}

/** Most payments share their amount with none of their party's, and need no closer look. */
function withSharedAmounts<Payment extends Comparable>(payments: Payment[]) {
  const keyOf = ({ partyId, amount }: Payment) => partyId + amount;
  const isShared = new Map<string, boolean>();
  for (const key of payments.map(keyOf)) isShared.set(key, isShared.has(key));
  return payments.filter(payment => isShared.get(keyOf(payment)));
}

/**
 * Pairs each payment with an earlier one that it may repeat: the same party and
 * amount, with the same reference or date, and not for different shipments.
 */
export function findDuplicates<Payment extends Comparable>(
  payments: Payment[],
) {
  const latest = new Map<string, Payment>();
  const asRecorded = withSharedAmounts(payments).sort((a, b) => a.seq - b.seq);
  return asRecorded.flatMap(payment => {
    const { partyId, amount, date, shipmentId } = payment;
    const reference = foldForSearch(payment.reference);
    const likenesses = [reference && `reference ${reference}`, `date ${date}`];
    const keysFor = (shipments: string[]) =>
      likenesses
        .filter(Boolean)
        .flatMap(likeness =>
          shipments.map(one => `${partyId} ${amount} ${one} ${likeness}`),
        );

    const original = keysFor(shipmentId ? [shipmentId, 'none'] : ['any'])
      .map(key => latest.get(key))
      .find(Boolean);
    for (const key of keysFor([shipmentId ?? 'none', 'any'])) {
      latest.set(key, payment);
    }
    return original ? [{ payment, original }] : [];
  });
}
