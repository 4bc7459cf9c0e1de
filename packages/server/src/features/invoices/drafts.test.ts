import {
  billingFor,
  deliver,
  idsOf,
  newFirm,
  pickUp,
  refusalOf,
  serverForTests,
} from '../../testing';

const server = serverForTests();
let firm, admin;
beforeEach(async () => {
  firm = billingFor(await newFirm(server));
  ({ admin } = firm);
});

const create = body =>
  admin.raw.createInvoice({ body: { customerId: firm.customer.id, ...body } });

it('lists the customers with something to bill, then their shipments', async () => {
  const other = await firm.addParty('CUSTOMER', 'Kaveri Foods');
  await firm.addParty('CUSTOMER', 'Nothing Booked');
  const [booked, delivered, moving, taken] = await firm.bookEach([
    '100',
    '20.50',
    '4',
    '8',
  ]);
  await firm.book({ customerId: other.id, freight: '7' });
  await deliver(admin, [delivered]);
  await pickUp(admin, [moving]);
  await firm.draftOf([taken]);

  expect((await admin.listBillableCustomers()).items).toMatchObject([
    { name: 'Kaveri Foods', shipmentCount: 1, freight: '7.00' },
    { name: 'Lotus Textiles', shipmentCount: 2, freight: '120.50' },
  ]);
  const { items, more } = await admin.listBillableShipments({
    query: { customerId: firm.customer.id },
  });
  expect(items.map(line => line.shipmentId)).toEqual(
    idsOf([booked, delivered]),
  );
  expect(more).toBe(false);
});

it('takes only the customer’s free, booked or delivered shipments', async () => {
  const other = await firm.addParty('CUSTOMER', 'Kaveri Foods');
  const theirs = await firm.book({ customerId: other.id });
  const [moving, taken] = await firm.bookEach(['1', '2']);
  await pickUp(admin, [moving]);
  await firm.draftOf([taken]);
  const foreign = await (await newFirm(server)).book();

  const refusalFor = ({ id }) => refusalOf(create({ shipmentIds: [id] }));
  expect(await refusalFor(theirs)).toBe('422 INVALID shipmentIds');
  expect(await refusalFor(moving)).toBe('409 NOT_INVOICEABLE');
  expect(await refusalFor(taken)).toBe('409 ALREADY_INVOICED');
  expect(await refusalFor(foreign)).toBe('404 NOT_FOUND');
});

it('keeps a shipment that moves on after it was added', async () => {
  const [first, second] = await firm.bookEach(['100', '50']);
  const { id } = await firm.draftOf([first]);
  await pickUp(admin, [first]);
  await admin.updateInvoice({
    id,
    body: { shipmentIds: idsOf([first, second]) },
  });
  expect(await admin.issueInvoice({ id })).toMatchObject({ total: '177.00' });
});

it('follows freight and the tax rate until it is issued', async () => {
  const { id, shipmentIds } = await firm.draft(['100']);
  await admin.updateShipment({ id: shipmentIds[0], body: { freight: '200' } });
  await admin.updateOrganisation({
    id: firm.org.id,
    body: { taxRatePct: '5' },
  });
  const figures = {
    subtotal: '200.00',
    tax: '10.00',
    total: '210.00',
    balance: '0.00',
    shipmentIds,
  };
  expect(await admin.getInvoice({ id })).toMatchObject(figures);
  expect((await admin.listInvoices()).items).toMatchObject([figures]);
  expect(await firm.balanceOf(firm.customer)).toBe('0.00');
});

it('frees shipments that are taken off, and all of them when deleted', async () => {
  const [kept, dropped] = await firm.bookEach(['1', '2']);
  const { id } = await firm.draftOf([kept, dropped]);
  await admin.updateInvoice({ id, body: { shipmentIds: [kept.id] } });
  expect((await admin.getShipment(dropped)).invoiceId).toBeNull();
  await admin.deleteInvoice({ id });
  expect((await firm.draftOf([kept, dropped])).subtotal).toBe('3.00');
});

it('changes only the fields that an edit names', async () => {
  const { id, shipmentIds } = await firm.draft(['1'], {
    issueDate: '2027-01-02',
    dueDate: '2027-03-01',
  });
  expect(
    await admin.updateInvoice({ id, body: { issueDate: null } }),
  ).toMatchObject({ issueDate: null, dueDate: '2027-03-01', shipmentIds });
});

it('refuses dates out of order, and a total above the largest amount', async () => {
  const { id } = await firm.book({ freight: '9999999999.99' });
  expect(
    await refusalOf(create({ shipmentIds: [], issueDate: '2027-01-07' })),
  ).toBe('422 INVALID issueDate');
  expect(
    await refusalOf(create({ shipmentIds: [], dueDate: '2027-01-05' })),
  ).toBe('422 INVALID dueDate');
  expect(await refusalOf(create({ shipmentIds: [id] }))).toBe(
    '422 INVALID shipmentIds',
  );
});

it('reissues a void invoice’s free shipments, wherever they have got to', async () => {
  const shipments = await firm.bookEach(['1', '2', '4']);
  const [moving, taken, cancelled] = shipments;
  const { id } = await firm.invoiceOf(shipments);
  expect(await refusalOf(admin.raw.reissueInvoice({ id }))).toBe(
    '409 NOT_VOID',
  );
  await pickUp(admin, [moving]);
  await admin.voidInvoice({ id, body: { reason: 'Wrong rate' } });
  await firm.draftOf([taken]);
  await admin.addShipmentEvent({
    id: cancelled.id,
    body: { expectedStatus: 'BOOKED', status: 'CANCELLED', note: 'Not needed' },
  });

  const draft = await admin.reissueInvoice({ id });
  expect(draft).toMatchObject({ status: 'DRAFT', shipmentIds: [moving.id] });
  expect((await admin.issueInvoice(draft)).number).toBe('INV-2');
  expect(await refusalOf(admin.raw.reissueInvoice({ id }))).toBe(
    '409 NOTHING_TO_REISSUE',
  );
});
