import { dateOf, moneyOf, sum, withTax } from './model';

const REASON = { reason: 'Entered wrongly' };

const isLive = document => document.voided === Infinity;

async function issue({ model, dice, call }, draft, party, shipments) {
  const date = dice.recentDay();
  const due = date + dice.upTo(45);
  const dates = { issueDate: dateOf(date), dueDate: dateOf(due) };
  const isAllowed = model.isOpenDay(date);
  const id = draft.id;
  if (!(await call('updateInvoice', { id, body: dates }, isAllowed))) {
    return call('deleteInvoice', { id });
  }
  await call('issueInvoice', { id });
  const serial = model.documents.filter(one => one.shipments).length + 1;
  const document = model.addDocument({
    ...{ id, party, date, due, shipments },
    number: `INV-${serial}`,
    cents: withTax(sum(shipments, shipment => shipment.freight)),
  });
  for (const shipment of shipments) shipment.invoice = document;
  for (const receipt of model.receiptsFor(shipments)) {
    model.fill(receipt, document);
    receipt.waiting = false;
  }
}

/** Each step asks the model whether the server should take it, then does both. */
export const documentSteps = {
  async book({ model, dice, call, firm, customers }) {
    const party = dice.pick(customers);
    const freight = dice.cents();
    const body = firm.booking({
      customerId: party.id,
      freight: moneyOf(freight),
      paymentMode: 'PREPAID',
    });
    const { id } = await call('createShipment', { body });
    model.shipments.push({ id, party, freight });
  },

  async cancel({ model, dice, call }) {
    const shipment = dice.pick(model.shipments.filter(one => !one.cancelled));
    if (!shipment) return;
    const body = { status: 'CANCELLED', expectedStatus: 'BOOKED', note: 'No' };
    const request = { id: shipment.id, body };
    if (await call('addShipmentEvent', request, !shipment.invoice)) {
      shipment.cancelled = true;
      for (const one of model.receiptsFor([shipment])) one.waiting = false;
    }
  },

  async invoice(run) {
    const { model, dice, call } = run;
    const free = model.shipments.filter(one => !one.invoice && !one.cancelled);
    const party = dice.pick(free)?.party;
    if (!party) return;
    const shipments = free.filter(one => one.party === party);
    const shipmentIds = shipments.map(({ id }) => id);
    const body = { customerId: party.id, shipmentIds };
    await issue(run, await call('createInvoice', { body }), party, shipments);
  },

  async reissue(run) {
    const { model, dice, call } = run;
    const freeOf = ({ shipments = [] }) =>
      shipments.filter(one => !one.invoice && !one.cancelled);
    const voided = dice.pick(
      model.documents.filter(one => !isLive(one) && freeOf(one).length),
    );
    if (!voided) return;
    const draft = await call('reissueInvoice', { id: voided.id });
    await issue(run, draft, voided.party, freeOf(voided));
  },

  async openingInvoice({ model, dice, call, customers }) {
    const [party, cents] = [dice.pick(customers), dice.cents()];
    const date = model.today - dice.upTo(130);
    const due = date + dice.upTo(45);
    const number = `OLD-${model.documents.length}`;
    const body = {
      customerId: party.id,
      number,
      issueDate: dateOf(date),
      dueDate: dateOf(due),
      amount: moneyOf(cents),
    };
    const { id } = await call('createOpeningInvoice', { body });
    model.addDocument({ id, party, number, date, due, cents });
  },

  async bill({ model, dice, call, firm }) {
    const [party, cents, date] = [firm.vendor, dice.cents(), dice.recentDay()];
    const number = `NC-${model.documents.length}`;
    const body = {
      vendorId: party.id,
      billNo: number,
      date: dateOf(date),
      amount: moneyOf(cents),
    };
    const bill = await call('createVendorBill', { body }, date <= model.today);
    if (bill) {
      const due = date + party.creditDays;
      model.addDocument({ id: bill.id, party, number, date, due, cents });
    }
  },

  async void({ model, dice, call }) {
    const document = dice.pick(model.documents);
    if (!document) return;
    const { id, party, shipments = [] } = document;
    const name = party.kind === 'VENDOR' ? 'voidVendorBill' : 'voidInvoice';
    const isAllowed = isLive(document) && model.allocated({ document }) === 0;
    if (await call(name, { id, body: REASON }, isAllowed)) {
      document.voided = model.today;
      for (const shipment of shipments) shipment.invoice = null;
      for (const one of model.receiptsFor(shipments)) one.waiting = true;
    }
  },
};
