import { countOf, type Invoice, type Party } from '@haulbook/data';

/** What the due date becomes when it is left empty. */
export const creditHint = (customer: Party | undefined) =>
  customer &&
  (customer.creditDays
    ? `${countOf(customer.creditDays, 'day')} after issue`
    : 'On the issue date');

/** An opening invoice or a debit note: an amount owed, with no shipments or tax. */
export const isPlainDebt = ({ status, shipmentIds }: Invoice) =>
  status !== 'DRAFT' && shipmentIds.length === 0;
