import { idsOf } from './journeys';

/** Short ways to fill a firm's books. The date is the test clock's first day. */
export function billingFor(firm, today = '2027-01-06') {
  const { admin, customer, vendor } = firm;

  const draftOf = (shipments, more) =>
    admin.createInvoice({
      body: {
        customerId: shipments[0]?.customerId ?? customer.id,
        shipmentIds: idsOf(shipments),
        ...more,
      },
    });
  const invoiceOf = async (shipments, more) =>
    admin.issueInvoice({ id: (await draftOf(shipments, more)).id });

  async function bookEach(freights, more) {
    const shipments = [];
    for (const freight of freights) {
      shipments.push(await firm.book({ freight, ...more }));
    }
    return shipments;
  }

  const receiptBody = (amount, more) => ({
    direction: 'IN',
    partyId: customer.id,
    date: today,
    amount,
    method: 'CASH',
    reference: '',
    ...more,
  });
  const billBody = (billNo, amount, more) => ({
    vendorId: vendor.id,
    billNo,
    date: today,
    amount,
    ...more,
  });

  return {
    ...firm,
    bookEach,
    draftOf,
    invoiceOf,
    receiptBody,
    billBody,
    draft: async (freights, more) => draftOf(await bookEach(freights), more),
    invoice: async (freights, more) =>
      invoiceOf(await bookEach(freights), more),
    receive: (amount, more) =>
      admin.createPayment({ body: receiptBody(amount, more) }),
    bill: (...args) => admin.createVendorBill({ body: billBody(...args) }),
    close: async periodEnd => {
      const { flags } = await admin.previewReconciliation({
        query: { periodEnd },
      });
      const acceptedFlags = flags.map(({ id }) => ({ id, note: 'Checked' }));
      return admin.createReconciliation({ body: { periodEnd, acceptedFlags } });
    },
    balanceOf: async party => {
      const { items } = await admin.listOutstanding({
        query: { kind: party.kind },
      });
      return items.find(item => item.partyId === party.id)?.balance ?? '0.00';
    },
  };
}

/** The `allocations` of a request that pays one invoice or bill. */
export const paying = (document, amount) => ({
  allocations: [
    {
      docType: document.billNo ? 'VENDOR_BILL' : 'INVOICE',
      docId: document.id,
      amount,
    },
  ],
});

/** A refusal in short: its status, code and first field. */
export const refusalOf = async call => {
  const { status, body } = await call;
  return [status, body.code, body.errors?.[0].path].filter(Boolean).join(' ');
};
