import fc from 'fast-check';

import { newFirm, serverForTests } from '../../testing';
import { checkBooks } from '../../testing/random-books/checks';
import { documentSteps } from '../../testing/random-books/documents';
import { dateOf, Model } from '../../testing/random-books/model';
import { paymentSteps } from '../../testing/random-books/payments';
import { periodSteps } from '../../testing/random-books/periods';

const server = serverForTests();

// For a longer hunt: BOOKS_RUNS=200 BOOKS_SEED=7 npx jest books.property
const RUNS = Number(process.env.BOOKS_RUNS ?? 8);
const SEED = Number(process.env.BOOKS_SEED ?? 2027);

const STEPS = { ...documentSteps, ...paymentSteps, ...periodSteps };
const COMMON = ['book', 'book', 'invoice', 'payOne', 'payOldest', 'wait'];

const plans = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(STEPS), ...COMMON),
    fc.array(fc.noBias(fc.nat()), { minLength: 12, maxLength: 12 }),
  ),
  { minLength: 1, maxLength: 90, size: 'max' },
);

/** Turns a step's random numbers into choices that lean towards the edges. */
function diceFor(rolls, model) {
  let thrown = 0;
  const upTo = most => rolls[thrown++ % rolls.length] % (most + 1);
  const pick = list => list[upTo(list.length - 1)];
  return {
    upTo,
    pick,
    cents: () =>
      pick([1003, 10000, 11125, 1 + upTo(50_000), 1 + upTo(500_000)]),
    /** The limit itself, a cent to either side, or some way below. */
    around: limit =>
      Math.max(1, pick([limit, limit, limit - 1, limit + 1, upTo(limit)])),
    recentDay: () =>
      pick([
        model.today,
        model.today,
        Math.max(model.firstOpen, model.today - upTo(20)),
        Math.max(model.firstOpen - 1, model.today - 40),
        model.today + 1 - upTo(6),
      ]),
  };
}

async function follow(plan, outcomes) {
  const firm = await newFirm(server);
  firm.vendor = await firm.admin.updateParty({
    id: firm.vendor.id,
    body: { creditDays: 15 },
  });
  const customers = [firm.customer, await firm.addParty('CUSTOMER', 'Kaveri')];
  const model = new Model();

  /** Gives the answer, or nothing when the model expects a refusal. */
  async function call(name, request, isAllowed = true) {
    server.setNow(`${dateOf(model.today)}T06:00:00Z`);
    const { status, body } = await firm.admin.raw[name](request);
    const refused = [409, 422].includes(status);
    if (isAllowed ? status >= 300 : !refused) {
      throw new Error(
        `${name} ${JSON.stringify(request)}: ${status} ${body.detail}`,
      );
    }
    outcomes.add(`${name} ${refused ? 'refused' : 'taken'}`);
    return refused ? undefined : body;
  }

  const parties = [...customers, firm.vendor];
  const run = { firm, customers, parties, model, call, frozen: [] };
  for (const [step, rolls] of plan) {
    run.dice = diceFor(rolls, model);
    await STEPS[step](run);
    await checkBooks(run);
  }
}

test(
  'the books agree to the cent, whatever is done to them',
  async () => {
    const outcomes = new Set();
    await fc.assert(
      fc.asyncProperty(plans, plan => follow(plan, outcomes)),
      { seed: SEED, numRuns: RUNS, unbiased: true, endOnFailure: true },
    );
    // Guards against a run that agrees only because nothing happened in it.
    const corrections = [
      'voidInvoice',
      'unallocatePayment',
      'refundPayment',
      'reversePayment',
    ];
    for (const name of [
      'createPayment',
      'allocatePayment',
      'createReconciliation',
      ...corrections,
    ]) {
      expect(outcomes).toContain(`${name} taken`);
      expect(outcomes).toContain(`${name} refused`);
    }
  },
  RUNS * 30_000,
);
