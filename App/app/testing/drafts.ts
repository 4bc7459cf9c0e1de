import { todayIn } from '@haulbook/data';

export const receipt = (firm, changes) => ({
  direction: 'IN',
  partyId: firm.customer.id,
  date: todayIn(firm.org.timeZone, new Date()),
  amount: '100',
  method: 'CASH',
  ...changes,
});

/** An issued invoice of 1180.00. */
export async function issuedInvoice(firm) {
  const { id } = await firm.book();
  const draft = await firm.admin.createInvoice({
    body: { customerId: firm.customer.id, shipmentIds: [id] },
  });
  return firm.admin.issueInvoice({ id: draft.id });
}

export const paying = (invoice, amount) => ({
  allocations: [{ docType: 'INVOICE', docId: invoice.id, amount }],
});
