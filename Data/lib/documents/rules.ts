import {
  compareMoney,
  conflict,
  type Day,
  daysBetween,
  formatDate,
  invalid,
  isPositive,
  latestDay,
  type Money,
} from '../core';

import type { DocType } from './schema';

/** The days that a record may be dated. */
export interface OpenDays {
  today: Day;
  /** From `firstOpenDay`. */
  firstOpen: Day | null;
}

export function checkNotFuture(path: string, date: Day, today: Day) {
  if (date > today) throw invalid(path, 'Can’t be after today');
}

export function checkOpenDay(path: string, date: Day, days: OpenDays) {
  checkNotFuture(path, date, days.today);
  if (days.firstOpen && date < days.firstOpen) {
    throw invalid(
      path,
      `That period is reconciled. Use ${formatDate(days.firstOpen)} or later`,
      'PERIOD_CLOSED',
    );
  }
}

/** A bill or an opening invoice keeps its date, but can't enter a closed period. */
export const postingDay = (date: Day, { firstOpen }: OpenDays) =>
  latestDay(date, firstOpen);

export function statusWhenPaid(docType: DocType, total: Money, paid: Money) {
  if (compareMoney(paid, total) === 0) return 'PAID';
  if (isPositive(paid)) return 'PART_PAID';
  return docType === 'INVOICE' ? 'ISSUED' : 'OPEN';
}

/** Zero up to and on the due date, and when nothing is left to pay. */
export const daysOverdue = (
  { dueDate, balance }: { dueDate: Day | null; balance: Money },
  today: Day,
) =>
  dueDate && isPositive(balance) ? Math.max(0, daysBetween(dueDate, today)) : 0;

export function checkVoidable(document: {
  number: string | null;
  status: string;
  paidAmount: Money;
}) {
  if (document.status === 'DRAFT') {
    throw conflict('NOT_ISSUED', 'A draft isn’t voided. Delete it instead');
  }
  if (document.status === 'VOID') {
    throw conflict('ALREADY_VOID', `${document.number} is already void`);
  }
  if (isPositive(document.paidAmount)) {
    throw conflict(
      'HAS_PAYMENTS',
      `${document.number} has payments against it, so it can’t be voided. Take them back or reverse them first`,
    );
  }
}
