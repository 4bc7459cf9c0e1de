import { compareMoney, type Money, subtractMoney } from '@haulbook/data';

/** What a share of a payment does to a document's open balance. */
export function outcomeOf(
  share: Money,
  balance: Money,
  money: (amount: Money) => string,
) {
  const order = compareMoney(share, balance);
  if (order === 0) return 'Settles it';
  return order > 0
    ? `${money(subtractMoney(share, balance))} too much`
    : `${money(subtractMoney(balance, share))} left`;
}
