import {
  billingFor,
  newFirm,
  paying,
  refusalOf,
  serverForTests,
} from '../../testing';

const server = serverForTests();
let firm, admin;
beforeEach(async () => {
  firm = billingFor(await newFirm(server));
  ({ admin } = firm);
});

const reason = { reason: 'Wrong rate' };
const setOrg = body => admin.raw.updateOrganisation({ id: firm.org.id, body });
const bringIn = (number, more) =>
  admin.raw.createOpeningInvoice({
    body: {
      customerId: firm.customer.id,
      number,
      issueDate: '2026-11-01',
      amount: '500',
      ...more,
    },
  });

it('numbers an invoice and dates it from the day of issue', async () => {
  await admin.updateParty({ id: firm.customer.id, body: { creditDays: 30 } });
  const draft = await firm.draft(['1000', '500']);
  expect(draft).toMatchObject({ number: null, issueDate: null });
  // 00:15 on 1 April in Kolkata.
  server.setNow('2027-03-31T18:45:00Z');
  expect(await admin.issueInvoice(draft)).toMatchObject({
    number: 'INV-1',
    status: 'ISSUED',
    issueDate: '2027-04-01',
    dueDate: '2027-05-01',
    subtotal: '1500.00',
    tax: '270.00',
    total: '1770.00',
    balance: '1770.00',
  });
  expect((await admin.getOrganisation(firm.org)).nextInvoiceNo).toBe(2);
  expect(await firm.balanceOf(firm.customer)).toBe('1770.00');
});

it('gives ten drafts issued at once the numbers 1 to 10', async () => {
  const drafts = [];
  while (drafts.length < 10) drafts.push(await firm.draft(['1']));
  const answers = await Promise.all(
    [...drafts, drafts[0]].map(admin.raw.issueInvoice),
  );
  expect(answers.filter(({ status }) => status === 409)).toHaveLength(1);
  expect(answers.flatMap(({ body }) => body.number ?? []).sort()).toEqual(
    drafts.map((_, index) => `INV-${index + 1}`).sort(),
  );
});

it('leaves no gap after a refused issue', async () => {
  const empty = await firm.draft([]);
  const stale = await firm.draft(['1'], { dueDate: '2027-01-06' });
  server.setNow('2027-01-07T06:00:00Z');
  expect(await refusalOf(admin.raw.issueInvoice(empty))).toBe(
    '409 EMPTY_INVOICE',
  );
  expect(await refusalOf(admin.raw.issueInvoice(stale))).toBe(
    '422 INVALID dueDate',
  );
  expect((await firm.invoice(['1'])).number).toBe('INV-1');
});

it('marks an invoice of 0.00 paid, and can still void it', async () => {
  const { id, status } = await firm.invoice(['0']);
  expect(status).toBe('PAID');
  expect((await admin.voidInvoice({ id, body: reason })).status).toBe('VOID');
});

it('neither edits nor deletes an issued invoice', async () => {
  const { id } = await firm.invoice(['1']);
  const body = { dueDate: '2027-02-01' };
  expect(await refusalOf(admin.raw.updateInvoice({ id, body }))).toBe(
    '409 NOT_A_DRAFT',
  );
  expect(await refusalOf(admin.raw.deleteInvoice({ id }))).toBe(
    '409 NOT_A_DRAFT',
  );
});

it('voids an unpaid invoice once, keeping its number and lines', async () => {
  const { id, lines } = await firm.invoice(['100']);
  const voidIt = () => admin.raw.voidInvoice({ id, body: reason });
  const payment = await firm.receive('1', paying({ id }, '1'));
  expect(await refusalOf(voidIt())).toBe('409 HAS_PAYMENTS');
  await admin.unallocatePayment({ id: payment.id, body: { docId: id } });

  expect((await voidIt()).body).toMatchObject({
    status: 'VOID',
    number: 'INV-1',
    voidReason: 'Wrong rate',
    balance: '0.00',
    lines,
  });
  expect(await refusalOf(voidIt())).toBe('409 ALREADY_VOID');
  expect(await firm.balanceOf(firm.customer)).toBe('-1.00');
});

it.each([0, 1])('lets a void or a payment win, never both (%i)', async turn => {
  const invoice = await firm.invoice(['100']);
  const calls = [
    () => admin.raw.voidInvoice({ id: invoice.id, body: reason }),
    () =>
      admin.raw.createPayment({
        body: firm.receiptBody('118', paying(invoice, '118')),
      }),
  ];
  const answers = await Promise.all([calls[turn](), calls[1 - turn]()]);
  expect(answers.filter(({ status }) => status === 409)).toHaveLength(1);
  expect(await firm.balanceOf(firm.customer)).toBe('0.00');
});

describe('opening invoices', () => {
  it('have no shipments, tax or serial', async () => {
    expect((await bringIn('OLD/77')).body).toMatchObject({
      opening: true,
      status: 'ISSUED',
      tax: '0.00',
      total: '500.00',
      dueDate: '2026-11-01',
      lines: [],
    });
    expect((await firm.invoice(['1'])).number).toBe('INV-1');
  });

  it('take no number that is, or ever will be, another invoice’s', async () => {
    await firm.invoice(['1']);
    expect(await refusalOf(bringIn('inv-1'))).toBe('409 NUMBER_TAKEN');
    expect(await refusalOf(bringIn('INV-40'))).toBe('409 NUMBER_WOULD_REPEAT');
    await setOrg({ nextInvoiceNo: 41 });
    expect((await bringIn('INV-40')).status).toBe(201);
    expect((await setOrg({ nextInvoiceNo: 2 })).body.detail).toContain(
      'INV-40',
    );
  });

  it('can be entered again after a mistake is voided', async () => {
    const { id } = (await bringIn('OLD/77')).body;
    await admin.voidInvoice({ id, body: reason });
    expect((await bringIn('OLD/77', { amount: '50' })).status).toBe(201);
    expect(await firm.balanceOf(firm.customer)).toBe('50.00');
  });

  it('enter a closed period on the first open day, where others are refused', async () => {
    const draft = await firm.draft(['1'], { issueDate: '2026-12-31' });
    await firm.close('2026-12-31');
    expect((await bringIn('OLD/77')).body).toMatchObject({
      issueDate: '2026-11-01',
      postedOn: '2027-01-01',
    });
    expect(await refusalOf(admin.raw.issueInvoice(draft))).toBe(
      '422 PERIOD_CLOSED issueDate',
    );
  });
});

it.each([
  [{ nextInvoiceNo: 12 }, 409],
  [{ nextInvoiceNo: 1 }, 409],
  [{ invoicePrefix: 'inv-1', nextInvoiceNo: 1 }, 409],
  [{ invoicePrefix: 'INV-1', nextInvoiceNo: 3 }, 200],
  [{ invoicePrefix: 'INV/27/', nextInvoiceNo: 1 }, 200],
])('after INV-12, answers the setting %j with %i', async (setting, status) => {
  await setOrg({ nextInvoiceNo: 12 });
  await firm.invoice(['1']);
  expect((await setOrg(setting)).status).toBe(status);
});
