import { randomUUID } from 'node:crypto';

import { send } from '@app/api/transport';
import { newDevice } from '@app/testing/device';
import { issuedInvoice, paying, receipt } from '@app/testing/drafts';
import { newFirm, SERVER, standInForTests } from '@app/testing/stand-in';

import { heldBack } from './item';
import { Queue } from './queue';
import { shelfOf } from './shelf';

const ITEMS = 200;
const SEEDS = Array.from({ length: 100 }, (_, index) => index + 1);

const server = standInForTests();

/** Park and Miller's generator. */
function diceFrom(seed) {
  let state = seed * 7919;
  const roll = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  return {
    chance: odds => roll() < odds,
    pick: list => list[Math.floor(roll() * list.length)],
  };
}

/** A phone whose app can be killed between any two steps of its work. */
function newPhone({ token }, dice, weather) {
  const shelf = shelfOf(newDevice({ capacity: Infinity }), 'owner');
  const phone = { token, shelf, isExpired: false, bookings: [], restarts: 0 };
  phone.restart = () => {
    const life = ++phone.restarts;
    const mortal =
      step =>
      async (...parameters) => {
        if (weather.isRough && life === phone.restarts && dice.chance(0.005)) {
          phone.restart();
        }
        if (life !== phone.restarts) throw new Error('Killed');
        return step(...parameters);
      };
    phone.queue = new Queue({
      shelf: Object.fromEntries(
        Object.entries(shelf).map(([name, step]) => [name, mortal(step)]),
      ),
      send: mortal(({ name, input, id }) =>
        send({ server: SERVER, token }, name, input, id),
      ),
      onChange() {},
      onRest() {},
    });
  };
  phone.restart();
  return phone;
}

/** Each item carries its id in its text, so that copies can be counted. */
function newDraft({ firm, invoice, contested }, phone, dice) {
  const id = randomUUID();
  const draft = (name, input) => ({ id, name, input, summary: '' });
  const kind = dice.pick(['booking', 'event', 'payment']);
  if (kind === 'payment') {
    // The invoice takes only so many of these.
    const part = dice.chance(0.4) && paying(invoice, '100');
    const body = receipt(firm, { id, reference: id, ...part });
    return draft('createPayment', { body });
  }
  if (kind === 'event') {
    const target = dice.pick([contested, ...phone.bookings.slice(-3)]);
    const body = dice.pick([
      { expectedStatus: 'BOOKED', status: 'PICKED_UP' },
      { expectedStatus: 'BOOKED' },
      { expectedStatus: 'PICKED_UP', status: 'CANCELLED' },
    ]);
    return draft('addShipmentEvent', {
      id: target,
      body: { ...body, note: id },
    });
  }
  const body = firm.booking({ id, freight: dice.chance(0.05) ? 'x' : '10' });
  body.packages[0].description = id;
  return draft('createShipment', { body });
}

const edited = item => {
  const body = { ...item.input.body, freight: '20', allocations: [] };
  return { ...item, input: { ...item.input, body } };
};

async function storedTexts(firm) {
  const shipments = [];
  const texts = await server.database.read(async db => {
    const { key } = await db
      .selectFrom('orgs')
      .select('key')
      .where('id', '=', firm.org.id)
      .executeTakeFirstOrThrow();
    const all = table =>
      db.selectFrom(table).selectAll().where('org', '=', key).execute();
    shipments.push(...(await all('shipments')));
    return [
      ...shipments.map(row => JSON.parse(row.packages)[0].description),
      ...(await all('shipmentEvents')).map(row => row.note),
      ...(await all('payments')).map(row => row.reference),
    ];
  });
  return { texts, shipments };
}

test.each(SEEDS)(
  'seed %i: each item is stored once, or visible with its error',
  async seed => {
    const dice = diceFrom(seed);
    const firm = await newFirm(server);
    const invoice = await issuedInvoice(firm);
    const world = { firm, invoice, contested: (await firm.book()).id };
    const weather = { isRough: true };
    const users = [firm.admin];
    while (users.length < 3) users.push(await firm.addMember('ADMIN'));
    const phones = users.map(user => newPhone(user, dice, weather));

    let lostAnswers = 0;
    server.faultFor = ({ headers }) => {
      const phone = phones.find(one =>
        headers.Authorization.endsWith(one.token),
      );
      phone.isExpired ||= dice.chance(0.02);
      if (phone.isExpired) return 401;
      if (!dice.chance(0.25)) return undefined;
      const fault = dice.pick([
        'dropped',
        'lostAnswer',
        'lostAnswer',
        503,
        429,
      ]);
      lostAnswers += Number(fault === 'lostAnswer');
      return fault;
    };

    const accepted = [];
    const untouched = new Set();
    while (accepted.length < ITEMS) {
      const phone = dice.pick(phones);
      const draft = newDraft(world, phone, dice);
      const [{ status }] = await Promise.allSettled([
        phone.queue.submit(draft),
      ]);
      if (status === 'rejected') continue;
      accepted.push(draft.id);
      if (draft.name === 'createShipment') phone.bookings.push(draft.id);
      if (draft.input.body.freight === '10') untouched.add(draft.id);

      if (dice.chance(0.3)) phone.isExpired = false;
      if (dice.chance(0.3)) await phone.queue.flush();
      const toEdit = dice.chance(0.1) && dice.pick(await phone.shelf.all());
      if (toEdit) {
        untouched.delete(toEdit.id);
        await Promise.allSettled([phone.queue.submit(edited(toEdit))]);
      }
    }

    weather.isRough = false;
    server.faultFor = undefined;
    const visible = new Set();
    for (const phone of phones) {
      await phone.queue.flush();
      await phone.queue.flush();
      const left = await phone.shelf.all();
      const held = heldBack(left);
      expect(
        left.filter(item => !item.refusal?.detail && !held.has(item.id)),
      ).toEqual([]);
      left.forEach(item => visible.add(item.id));
    }

    const { texts, shipments } = await storedTexts(firm);
    const copiesOf = id => texts.filter(text => text === id).length;
    expect(accepted.filter(id => copiesOf(id) > 1)).toEqual([]);
    expect(accepted.filter(id => !copiesOf(id) && !visible.has(id))).toEqual(
      [],
    );
    const waybills = new Map(shipments.map(row => [row.id, row.waybill]));
    for (const { bookings } of phones) {
      const given = bookings
        .filter(id => untouched.has(id))
        .map(id => waybills.get(id));
      expect(given).not.toContain(undefined);
      expect(given).toEqual([...given].sort());
    }
    expect(lostAnswers).toBeGreaterThan(0);
    expect(visible.size).toBeLessThan(ITEMS / 2);
  },
);
