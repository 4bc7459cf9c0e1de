import { dateOf, moneyOf } from './model';

const byId = (records, describe) =>
  Object.fromEntries(records.map(record => [record.id, describe(record)]));

/** The ledger, Outstanding and the model agree on every party at the end of a day. */
async function checkDay({ model, call, parties }, day) {
  const asOf = dateOf(day);
  const figures = {};
  for (const kind of ['CUSTOMER', 'VENDOR']) {
    const ofKind = parties.filter(party => party.kind === kind);
    const { items, totals } = await call('listOutstanding', {
      query: day === model.today ? { kind } : { kind, asOf },
    });
    expect({ asOf, ...totals }).toEqual({ asOf, ...model.ageing(ofKind, day) });
    for (const party of ofKind) {
      const ageing = model.ageing([party], day);
      const item = items.find(({ partyId }) => partyId === party.id);
      expect(item ?? model.ageing([], day)).toMatchObject(ageing);
      const ledger = await call('getLedger', {
        id: party.id,
        query: { to: asOf, limit: 200 },
      });
      expect(ledger.closingBalance).toBe(ageing.balance);
      expect(ledger.items.at(-1)?.balance ?? '0.00').toBe(ageing.balance);
      figures[party.name] = { item, entries: ledger.items };
    }
    const { balance, ...parts } = totals;
    expect(Object.values(parts).join()).not.toContain('-');
    figures[kind] = balance;
  }
  return figures;
}

/** Numbers, and what is paid and left, on both sides of every allocation. */
async function checkRecords({ model, call }) {
  const all = async name => (await call(name, { query: { limit: 200 } })).items;
  const documents = [
    ...(await all('listInvoices')),
    ...(await all('listVendorBills')),
  ];
  expect(
    byId(documents, one => [
      one.number ?? one.billNo,
      one.paidAmount,
      one.balance,
    ]),
  ).toEqual(
    byId(model.documents, document => [
      document.number,
      moneyOf(model.allocated({ document })),
      moneyOf(model.open(document)),
    ]),
  );
  expect(
    byId(await all('listPayments'), one => [
      one.unallocated,
      one.waiting,
      one.reconciled,
    ]),
  ).toEqual(
    byId(model.payments, one => [
      moneyOf(model.unallocated(one)),
      Boolean(one.waiting),
      Boolean(one.period),
    ]),
  );
}

/** What a closed day showed once it was over, it shows for good. */
async function checkClosedDays(run) {
  const { model, dice } = run;
  const last = Math.min(model.closedThrough, model.today - 1);
  run.frozen = run.frozen.filter(({ day }) => day <= last);
  if (last === -Infinity) return;
  if (!run.frozen.some(({ day }) => day === last)) {
    for (const day of [last - 1 - dice.upTo(20), last]) {
      run.frozen.push({ day, figures: await checkDay(run, day) });
    }
  }
  for (const { day, figures } of [run.frozen.at(-1), dice.pick(run.frozen)]) {
    expect(await checkDay(run, day)).toEqual(figures);
  }
}

export async function checkBooks(run) {
  const { model, dice, call } = run;
  const today = await checkDay(run, model.today);
  const overdue = model.documents.filter(
    one =>
      one.party.kind === 'CUSTOMER' &&
      one.due < model.today &&
      model.open(one) > 0,
  );
  expect(await call('getDashboard')).toMatchObject({
    receivable: today.CUSTOMER,
    payable: today.VENDOR,
    invoicesOverdue: overdue.length,
  });
  await checkRecords(run);
  await checkDay(run, model.today - 1 - dice.upTo(dice.pick([3, 40])));
  await checkClosedDays(run);
  // An allocation with the wrong date shows on one side of its right one.
  const newest = model.allocations.at(-1);
  if (newest && newest !== run.lastChecked) {
    await checkDay(run, newest.day - 1);
    await checkDay(run, newest.day);
    run.lastChecked = newest;
  }

  for (const { day } of model.allocations) {
    const amounts = [
      ...model.documents.map(document => model.open(document, day)),
      ...model.payments.map(payment => model.unallocated(payment, day)),
    ];
    expect(Math.min(...amounts)).toBeGreaterThanOrEqual(0);
  }
}
