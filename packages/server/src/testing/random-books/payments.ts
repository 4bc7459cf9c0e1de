import { dateOf, moneyOf, sum, withTax } from './model';

const REASON = { reason: 'Returned by the bank' };

const allocationTo = ({ id, party }, cents) => ({
  docType: party.kind === 'VENDOR' ? 'VENDOR_BILL' : 'INVOICE',
  docId: id,
  amount: moneyOf(cents),
});

async function record({ model, dice, call }, fields, extra, isAllowed = true) {
  const date = dice.recentDay();
  const body = {
    direction: fields.party.kind === 'VENDOR' ? 'OUT' : 'IN',
    partyId: fields.party.id,
    date: dateOf(date),
    amount: moneyOf(fields.cents),
    method: 'CHEQUE',
    reference: dice.pick(model.documents)?.number,
    ...extra,
  };
  const takes = isAllowed && model.isOpenDay(date);
  const saved = await call('createPayment', { body }, takes);
  return saved && model.addPayment({ ...fields, id: saved.id, date });
}

export const paymentSteps = {
  async advance(run) {
    const party = run.dice.pick(run.parties);
    await record(run, { party, cents: run.dice.cents() });
  },

  async payOldest(run) {
    const fields = {
      party: run.dice.pick(run.parties),
      cents: run.dice.cents(),
    };
    const payment = await record(run, fields, { autoAllocate: true });
    if (payment) run.model.fillOldestFirst(payment);
  },

  async payOne(run) {
    const { model, dice } = run;
    const document = dice.pick(model.documents);
    if (!document) return;
    const share = dice.around(model.open(document));
    const cents = dice.pick([share, share + dice.cents(), dice.around(share)]);
    const payment = await record(
      run,
      { party: document.party, cents },
      { allocations: [allocationTo(document, share)] },
      share <= Math.min(cents, model.open(document)),
    );
    if (payment) model.allocate(payment, document, share);
  },

  async collect(run) {
    const { model, dice } = run;
    const shipment = dice.pick(model.shipments.filter(one => !one.invoice));
    if (!shipment) return;
    const left =
      withTax(shipment.freight) -
      sum(model.receiptsFor([shipment]), one => model.unallocated(one));
    const cents = dice.around(left);
    await record(
      run,
      { party: shipment.party, cents, shipment, waiting: true },
      { shipmentId: shipment.id },
      cents <= left && !shipment.cancelled,
    );
  },

  async allocate({ model, dice, call }) {
    const payment = dice.pick(
      model.payments.filter(one => model.unallocated(one)),
    );
    const document = dice.pick(
      model.documents.filter(({ party }) => party === payment?.party),
    );
    if (!document) return;
    const most = Math.min(model.open(document), model.unallocated(payment));
    const cents = dice.around(most);
    const body = { allocations: [allocationTo(document, cents)] };
    if (
      await call('allocatePayment', { id: payment.id, body }, cents <= most)
    ) {
      model.allocate(payment, document, cents);
    }
  },

  async takeBack({ model, dice, call }) {
    const { payment, document } = dice.pick(model.allocations) ?? {};
    if (!payment) return;
    const request = { id: payment.id, body: { docId: document.id } };
    const stands = model.allocated({ payment, document }) > 0;
    if (await call('unallocatePayment', request, stands)) {
      model.takeBack(payment, document);
      payment.period = null;
    }
  },

  async reallocate({ model, dice, call }) {
    const { payment, document } =
      dice.pick(model.allocations.filter(row => model.allocated(row) > 0)) ??
      {};
    if (!payment) return;
    const { id } = payment;
    await call('unallocatePayment', { id, body: { docId: document.id } });
    model.takeBack(payment, document);
    payment.period = null;
    await call('allocatePayment', { id, body: { autoAllocate: true } });
    if (!payment.waiting) model.fillOldestFirst(payment);
  },

  async refund({ model, dice, call }) {
    const payment = dice.pick(model.payments);
    if (!payment) return;
    const most = model.unallocated(payment);
    const cents = dice.around(most);
    const body = { ...REASON, amount: moneyOf(cents) };
    if (await call('refundPayment', { id: payment.id, body }, cents <= most)) {
      payment.refunds.push({ cents, day: model.today });
      payment.waiting &&= cents < most;
      payment.period = null;
    }
  },

  async reverse({ model, dice, call }) {
    const payment = dice.pick(model.payments);
    if (!payment) return;
    const request = { id: payment.id, body: REASON };
    if (await call('reversePayment', request, payment.reversed > model.today)) {
      for (const document of model.documents) model.takeBack(payment, document);
      Object.assign(payment, {
        reversed: model.today,
        waiting: false,
        period: null,
      });
      const cents = sum(payment.refunds, refund => refund.cents);
      if (cents === 0) return;
      const { party } = payment;
      const { items } = await call('getLedger', { id: party.id });
      const { docId: id, reference: number } = items.at(-1);
      const { today } = model;
      model.addDocument({
        id,
        number,
        party,
        cents,
        date: today,
        due: today,
        shipments: [],
      });
    }
  },
};
