import {
  AGEING_BUCKETS,
  AGEING_LABELS,
  type Invoice,
  INVOICE_STATUS_LABELS,
  type LedgerItem,
  type OutstandingItem,
  type Payment,
  PAYMENT_METHOD_LABELS,
} from '@haulbook/data';

import { asText, type Columns } from './csv';

export const INVOICE_COLUMNS: Columns<Invoice> = {
  Number: invoice => asText(invoice.number),
  Customer: invoice => asText(invoice.customerName),
  Status: invoice => INVOICE_STATUS_LABELS[invoice.status],
  'Issue date': invoice => invoice.issueDate,
  'Due date': invoice => invoice.dueDate,
  Shipments: invoice => String(invoice.shipmentIds.length),
  Subtotal: invoice => invoice.subtotal,
  'Tax rate %': invoice => invoice.taxRatePct,
  Tax: invoice => invoice.tax,
  Total: invoice => invoice.total,
  Paid: invoice => invoice.paidAmount,
  Balance: invoice => invoice.balance,
  'Void reason': invoice => asText(invoice.voidReason),
};

export const PAYMENT_COLUMNS: Columns<Payment> = {
  Date: payment => payment.date,
  Direction: payment => (payment.direction === 'IN' ? 'Received' : 'Paid'),
  Party: payment => asText(payment.partyName),
  Method: payment => PAYMENT_METHOD_LABELS[payment.method],
  Reference: payment => asText(payment.reference),
  Amount: payment => payment.amount,
  Refunded: payment => payment.refunded,
  Unallocated: payment => payment.unallocated,
  'Allocated to': ({ allocations }) =>
    asText(
      allocations
        .map(({ number, amount }) => `${number} (${amount})`)
        .join(', '),
    ),
  Waybill: payment => asText(payment.waybill),
  Reconciled: payment => (payment.reconciled ? 'Yes' : 'No'),
  'Reversed on': payment => payment.reversedOn,
  'Reversal reason': payment => asText(payment.reverseReason),
};

export const OUTSTANDING_COLUMNS: Columns<OutstandingItem> = {
  Party: item => asText(item.name),
  ...Object.fromEntries(
    AGEING_BUCKETS.map(bucket => [
      AGEING_LABELS[bucket],
      (item: OutstandingItem) => item[bucket],
    ]),
  ),
  Unallocated: item => item.unallocated,
  Balance: item => item.balance,
};

export type LedgerLine = Pick<LedgerItem, 'title' | 'balance'> &
  Partial<LedgerItem>;

export const LEDGER_COLUMNS: Columns<LedgerLine> = {
  Date: line => line.date,
  Entry: line => line.title,
  Reference: line => asText(line.reference),
  Details: line => asText(line.detail),
  Amount: line => line.amount,
  Balance: line => line.balance,
};
