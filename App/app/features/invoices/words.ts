import { countOf, type Party } from '@haulbook/data';

/** What the due date becomes when it is left empty. */
export const creditHint = (customer: Party | undefined) =>
  customer &&
  (customer.creditDays
    ? `${countOf(customer.creditDays, 'day')} after issue`
    : 'On the issue date');
