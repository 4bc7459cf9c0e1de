import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { commandForTests, inStorage, seedFirm } from '../testing/processes';
import { allocationTo, receipt } from '../testing/trade';

import { findFaults } from './verify/faults';

const haulbook = commandForTests();
const KILLS = 50;
const CLERKS = 8;

test(`nothing is lost or doubled when the server is killed mid-write ${KILLS} times`, async () => {
  const settings = await haulbook.newSettings();
  const firm = await seedFirm(settings);
  const answers = new EventEmitter();
  const answered = { waybills: [], invoices: [], payments: [] };
  let serving = haulbook.serve(settings);
  let cutOff = 0;
  let isOver = false;

  /** As the app's queue does: the same key again, until an answer comes. */
  async function send(route, request) {
    const key = randomUUID();
    for (;;) {
      const server = await serving;
      const answer = await server
        .as(firm.admin)
        .raw[route]({ ...request, key })
        .catch(error => {
          if (!server.isStopped) throw error;
          cutOff += 1;
        });
      if (!answer) continue;
      if (answer.status >= 300)
        throw new Error(`${route}: ${answer.body.detail}`);
      answers.emit('answer');
      return answer.body;
    }
  }

  async function clerk() {
    while (!isOver) {
      const { id, waybill } = await send('createShipment', {
        body: firm.booking(),
      });
      const draft = await send('createInvoice', {
        body: { customerId: firm.customer.id, shipmentIds: [id] },
      });
      const invoice = await send('issueInvoice', { id: draft.id });
      await send('addShipmentEvent', {
        id,
        body: { status: 'PICKED_UP', expectedStatus: 'BOOKED' },
      });
      const payment = await send('createPayment', {
        body: receipt(firm, '1000', allocationTo(invoice, '1000')),
      });
      answered.waybills.push(waybill);
      answered.invoices.push(invoice.number);
      answered.payments.push(payment.id);
    }
  }

  async function killer() {
    for (let kill = 0; kill < KILLS; kill++) {
      const server = await serving;
      // Varies how far the clerks, and the write in hand, have got.
      for (let wait = 0; wait <= (kill * 7) % 11; wait++)
        await once(answers, 'answer');
      await new Promise(resolve => setTimeout(resolve, kill % 13));
      serving = server.stop('SIGKILL').then(() => haulbook.serve(settings));
    }
    isOver = true;
  }

  await Promise.all([killer(), ...Array.from({ length: CLERKS }, clerk)]);
  await (await serving).stop();
  expect(cutOff).toBeGreaterThanOrEqual(KILLS);

  const serials = answered.waybills.map((_, index) => index + 1);
  expect(answered.waybills.sort()).toEqual(
    serials.map(serial => `DEL${String(serial).padStart(6, '0')}`),
  );
  expect(answered.invoices.sort()).toEqual(
    serials.map(serial => `INV-${serial}`).sort(),
  );

  await inStorage(settings, async database => {
    const stored = async (table, ...columns) =>
      (
        await database.read(db =>
          db.selectFrom(table).select(columns).execute(),
        )
      )
        .map(row => Object.values(row).join(' '))
        .sort();
    expect(await stored('shipments', 'waybill', 'eventCount')).toEqual(
      answered.waybills.map(waybill => `${waybill} 2`),
    );
    expect(await stored('documents', 'number', 'paid')).toEqual(
      answered.invoices.map(number => `${number} 100000`),
    );
    expect(await stored('payments', 'id')).toEqual(answered.payments.sort());
    expect(await findFaults(database)).toEqual([]);
  });
}, 600_000);
