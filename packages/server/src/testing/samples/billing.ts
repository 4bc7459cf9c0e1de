import { draft as manifest } from './operations';
import { freshCode, on, plain, withBody } from './shared';

const reason = withBody({ reason: 'Entered twice' });

const invoiceBody = async firm => ({
  body: { customerId: firm.customer.id, shipmentIds: [(await firm.book()).id] },
});
const draft = async firm => firm.admin.createInvoice(await invoiceBody(firm));
const invoice = async firm =>
  firm.admin.issueInvoice({ id: (await draft(firm)).id });
const voided = async firm =>
  firm.admin.voidInvoice({ id: (await invoice(firm)).id, ...reason() });

const billBody = (firm, manifestId) => ({
  body: {
    vendorId: firm.vendor.id,
    billNo: freshCode(),
    date: firm.today,
    amount: '500',
    manifestId,
  },
});
const bill = firm => firm.admin.createVendorBill(billBody(firm));

const paymentBody = (firm, changes) => ({
  body: {
    direction: 'IN',
    partyId: firm.customer.id,
    date: firm.today,
    amount: '100',
    method: 'CASH',
    reference: freshCode(),
    ...changes,
  },
});
const advance = (firm, changes) =>
  firm.admin.createPayment(paymentBody(firm, changes));
const toAnInvoice = async firm => ({
  allocations: [
    { docType: 'INVOICE', docId: (await invoice(firm)).id, amount: '100' },
  ],
});

async function closingBody({ admin, today }) {
  const [last] = (await admin.listReconciliations()).items.filter(
    each => !each.reopenedAt,
  );
  if (last?.periodEnd === today)
    await admin.reopenReconciliation({ id: last.id });
  const { flags } = await admin.previewReconciliation({
    query: { periodEnd: today },
  });
  return {
    body: {
      periodEnd: today,
      acceptedFlags: flags.map(({ id }) => ({ id, note: 'Agreed' })),
    },
  };
}
const period = async firm =>
  firm.admin.createReconciliation(await closingBody(firm));

const customer = firm => firm.customer;
const ofCustomer = field => firm => ({ query: { [field]: firm.customer.id } });

export const BILLING_SAMPLES = {
  listInvoices: ofCustomer('customerId'),
  getInvoice: on(invoice),
  getInvoicePdf: on(invoice),
  listBillableCustomers: plain,
  listBillableShipments: ofCustomer('customerId'),
  createInvoice: invoiceBody,
  createOpeningInvoice: firm => ({
    body: {
      customerId: firm.customer.id,
      number: `OLD/${freshCode()}`,
      issueDate: firm.today,
      amount: '500',
    },
  }),
  updateInvoice: on(draft, invoiceBody),
  deleteInvoice: on(draft),
  issueInvoice: on(draft),
  voidInvoice: on(invoice, reason),
  reissueInvoice: on(voided),
  applyAdvanceToInvoice: on(firm => advance(firm).then(() => invoice(firm))),

  listVendorBills: firm => ({ query: { vendorId: firm.vendor.id } }),
  getVendorBill: on(bill),
  createVendorBill: async firm => billBody(firm, (await manifest(firm)).id),
  updateVendorBill: on(bill, async firm => ({
    body: { manifestId: (await manifest(firm)).id },
  })),
  voidVendorBill: on(bill, reason),
  applyAdvanceToVendorBill: on(firm =>
    advance(firm, { direction: 'OUT', partyId: firm.vendor.id }).then(() =>
      bill(firm),
    ),
  ),

  listOpenDocuments: ofCustomer('partyId'),
  listPayments: ofCustomer('partyId'),
  getPayment: on(advance),
  createPayment: async firm => paymentBody(firm, await toAnInvoice(firm)),
  allocatePayment: on(advance, async firm => ({
    body: await toAnInvoice(firm),
  })),
  unallocatePayment: on(
    async firm => advance(firm, await toAnInvoice(firm)),
    (_firm, { allocations }) => ({ body: { docId: allocations[0].docId } }),
  ),
  refundPayment: on(advance, withBody({ amount: '100', reason: 'Overpaid' })),
  reversePayment: on(advance, reason),

  listOutstanding: ofCustomer('partyId'),
  getLedger: on(customer, () => ({ query: { latestFirst: true, limit: 50 } })),
  getStatementPdf: on(customer),

  previewReconciliation: plain,
  matchPayments: async firm => ({
    body: {
      matches: [
        { paymentId: (await advance(firm)).id, ...(await toAnInvoice(firm)) },
      ],
    },
  }),
  listReconciliations: plain,
  getReconciliation: on(period),
  createReconciliation: closingBody,
  reopenReconciliation: on(period),

  exportInvoices: ofCustomer('customerId'),
  exportPayments: ofCustomer('partyId'),
  exportOutstanding: ofCustomer('partyId'),
  exportLedger: on(customer),
};
