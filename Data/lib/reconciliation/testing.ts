import { toMoney } from '../core';

export const REGION = { country: 'IN', currency: 'INR', timeZone: 'UTC' };

let seq = 0;

/** Each is newer than the one made before it. */
export const invoice = (number: string, balance: number, changes?: object) => ({
  id: number,
  seq: ++seq,
  docType: 'INVOICE',
  partyId: 'lotus',
  number,
  date: '2026-12-01',
  dueDate: '2026-12-15',
  total: toMoney(balance),
  balance: toMoney(balance),
  ...changes,
});

export const receipt = (amount: number, changes?: object) => ({
  id: `receipt-${++seq}`,
  seq,
  direction: 'IN',
  partyId: 'lotus',
  partyName: 'Lotus Textiles',
  date: '2026-12-30',
  amount: toMoney(amount),
  unallocated: toMoney(amount),
  reference: '',
  shipmentId: null,
  waiting: false,
  reconciled: false,
  paid: [],
  ...changes,
});
