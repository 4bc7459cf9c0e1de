import { billingFor } from './billing';
import { newFirm } from './firm';

/** A firm whose December is waiting to be closed. */
export async function newBooks(server, settings?) {
  const billing = billingFor(await newFirm(server, settings), '2026-12-30');
  const { admin, customer, vendor } = billing;
  let serial = 0;

  const pay = (amount, changes?) =>
    billing.receive(amount, { method: 'BANK_TRANSFER', ...changes });

  return {
    ...billing,
    /** An opening invoice, which needs no shipment and adds no tax. */
    owe: (amount, { date = '2026-12-01', ...changes } = {}) =>
      admin.createOpeningInvoice({
        body: {
          customerId: customer.id,
          number: `OLD-${++serial}`,
          issueDate: date,
          amount,
          ...changes,
        },
      }),
    enterBill: (amount, changes?) =>
      billing.bill(`NC-${++serial}`, amount, {
        date: '2026-12-01',
        ...changes,
      }),
    receive: pay,
    payVendor: (amount, changes?) =>
      pay(amount, { direction: 'OUT', partyId: vendor.id, ...changes }),
    preview: (periodEnd = '2026-12-31') =>
      admin.previewReconciliation({ query: { periodEnd } }),
    close: (periodEnd = '2026-12-31') => billing.close(periodEnd),
  };
}

/** Every item of a list, read `limit` at a time. */
export async function everyItem(list, { query, ...request }) {
  const items = [];
  let cursor;
  do {
    const page = await list({ ...request, query: { ...query, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
