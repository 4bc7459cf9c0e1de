import { dateOf, moneyOf, sum } from './model';

const withId = (records, id) => records.find(record => record.id === id);

export const periodSteps = {
  wait({ model, dice }) {
    model.today += dice.pick([1, 1, 2, 5, 17, 31]);
  },

  async acceptSuggestions({ model, call }) {
    const { suggestions: matches } = await call('previewReconciliation');
    if (matches.length === 0) return;
    await call('matchPayments', { body: { matches } });
    for (const { paymentId, allocations } of matches) {
      const payment = withId(model.payments, paymentId);
      expect(payment.waiting).toBeFalsy();
      for (const { docId, amount } of allocations) {
        const cents = Number(amount.replace('.', ''));
        model.allocate(payment, withId(model.documents, docId), cents);
      }
    }
  },

  async close({ model, dice, call, customers }) {
    const end = model.today - dice.pick([0, 0, 1, 3, 10]);
    const periodEnd = dateOf(end);
    const { flags } = await call('previewReconciliation', {
      query: { periodEnd },
    });
    const acceptedFlags = flags.map(({ id }) => ({ id, note: 'Checked' }));
    if (flags.length > 0) {
      const body = { periodEnd, acceptedFlags: acceptedFlags.slice(1) };
      await call('createReconciliation', { body }, false);
    }

    const held = model.payments.filter(one => !one.period && one.date <= end);
    const closed = await call(
      'createReconciliation',
      { body: { periodEnd, acceptedFlags } },
      end > model.closedThrough ||
        (end === model.closedThrough && held.length > 0),
    );
    if (!closed) return;
    const receipts = held.filter(({ party }) => party.kind === 'CUSTOMER');
    const counted = one =>
      model.periods.findLast(({ kept }) => kept.has(one))?.kept.get(one) ?? 0;
    expect(closed.totals).toMatchObject({
      paymentCount: held.length,
      received: moneyOf(sum(receipts, one => model.kept(one) - counted(one))),
      receivable: model.ageing(customers, end).balance,
    });
    const again = await call('previewReconciliation', { query: { periodEnd } });
    expect(again.flags).toEqual([]);

    const kept = new Map(held.map(one => [one, model.kept(one)]));
    const period = { id: closed.id, end, kept };
    model.periods.push(period);
    for (const payment of held) payment.period = period;
  },

  async reopen({ model, dice, call }) {
    const period = dice.pick(model.periods.slice(-2));
    if (!period) return;
    const isLast = period === model.periods.at(-1);
    if (await call('reopenReconciliation', { id: period.id }, isLast)) {
      model.periods.pop();
      for (const payment of model.payments) {
        if (payment.period === period) payment.period = null;
      }
    }
  },
};
