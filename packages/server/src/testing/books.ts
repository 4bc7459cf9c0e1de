import { newFirm } from './firm';

/** A firm with short ways to put documents and payments in its books. */
export async function newBooks(server, settings?) {
  const firm = await newFirm(server, settings);
  const { admin, customer, vendor } = firm;
  let serial = 0;

  const pay = (amount, changes) =>
    admin.createPayment({
      body: {
        direction: 'IN',
        partyId: customer.id,
        date: '2026-12-30',
        amount,
        method: 'BANK_TRANSFER',
        ...changes,
      },
    });

  return {
    ...firm,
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
      admin.createVendorBill({
        body: {
          vendorId: vendor.id,
          billNo: `NC-${++serial}`,
          date: '2026-12-01',
          amount,
          ...changes,
        },
      }),
    receive: (amount, changes?) => pay(amount, changes),
    payVendor: (amount, changes?) =>
      pay(amount, { direction: 'OUT', partyId: vendor.id, ...changes }),
    preview: (periodEnd = '2026-12-31') =>
      admin.previewReconciliation({ query: { periodEnd } }),
    /** Accepts every flag, and closes. */
    async close(periodEnd = '2026-12-31') {
      const { flags } = await admin.previewReconciliation({
        query: { periodEnd },
      });
      const acceptedFlags = flags.map(({ id }) => ({ id, note: 'Checked' }));
      return admin.createReconciliation({ body: { periodEnd, acceptedFlags } });
    },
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
