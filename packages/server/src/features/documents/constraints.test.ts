import { billingFor, newFirm, serverForTests } from '../../testing';

const server = serverForTests();
let first, second, payment;
beforeEach(async () => {
  const firm = billingFor(await newFirm(server));
  first = await firm.invoice(['100']);
  second = await firm.invoice(['100']);
  payment = await firm.receive('10');
});

/** Goes round the services, as a fault in one of them would. */
const force = (table, column, id, changes) =>
  server.database
    .write(null, db =>
      db.updateTable(table).set(changes).where(column, '=', id).execute(),
    )
    .then(
      () => 'saved',
      error => error.message,
    );

describe('the database itself refuses', () => {
  it('a repeated number', async () => {
    expect(
      await force('documents', 'id', second.id, { searchNumber: 'inv-1' }),
    ).toMatch(/unique/i);
  });

  it('a paid amount above the total', async () => {
    expect(
      await force('documents', 'id', first.id, { paid: 11801, open: -1 }),
    ).toMatch(/paid_within_total/);
  });

  it('a void invoice with something paid', async () => {
    expect(
      await force('documents', 'id', first.id, {
        status: 'VOID',
        paid: 1,
        open: 0,
      }),
    ).toMatch(/void_is_unpaid/);
  });

  it('a shipment on two live invoices', async () => {
    expect(
      await force('invoiceLines', 'invoiceId', second.id, {
        shipmentId: first.shipmentIds[0],
      }),
    ).toMatch(/unique/i);
  });

  it('a payment that allocates more than its amount', async () => {
    expect(
      await force('payments', 'id', payment.id, {
        allocated: 1001,
        unallocated: -1,
      }),
    ).toMatch(/check/i);
  });
});
