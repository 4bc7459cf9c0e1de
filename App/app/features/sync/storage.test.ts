import { act } from '@testing-library/react-native';

import { CACHE_SIZE, entryOf } from '@app/api/cache/entry';
import { remembered } from '@app/api/cache/slice';
import { selectOwner } from '@app/features/session';
import {
  eventually,
  newFirm,
  outcomeOf,
  standInForTests,
  startPhone,
} from '@app/testing';

import { useSubmit } from '.';
import { selectQueued } from './slice';

const server = standInForTests();

async function setUp() {
  const firm = await newFirm(server);
  const shipment = await firm.book();
  const phone = await startPhone(firm.admin);
  await eventually(() => expect(phone.device.keysOf('cache:')).toHaveLength(4));
  server.isDown = true;

  const cache = (name, input, answer) =>
    act(async () => {
      const entries = [entryOf({ name, input }, answer, Date.now())];
      const owner = selectOwner(phone.state());
      phone.store.dispatch(remembered({ owner, entries }));
    });
  const cacheList = (count, query) => {
    const items = Array.from({ length: count }, (_, index) => ({
      ...shipment,
      id: `${query.from} ${index}`,
    }));
    return cache('listShipments', { query }, { items, nextCursor: null });
  };
  const { result } = phone.mount(() => useSubmit('createShipment'));
  const book = () =>
    outcomeOf(() => result.current({ body: firm.booking() }, { summary: '' }));
  return { firm, phone, shipment, cache, cacheList, book };
}

test('with 5,000 shipments cached, a booking and the token survive a restart', async () => {
  const { firm, phone, cacheList, book } = await setUp();
  await cacheList(5000, { from: 'one list' });
  for (let from = 1; from <= 25; from++) await cacheList(200, { from });
  expect(phone.device.used()).toBeLessThan(CACHE_SIZE * 1.1);
  const { id } = await book();

  const restarted = await phone.restart();
  await eventually(() =>
    expect(selectQueued(restarted.state())).toMatchObject([{ id }]),
  );
  const { session, cache } = restarted.state();
  expect(session.token).toBe(firm.admin.token);
  const kept = Object.keys(cache.entries);
  expect(kept).toContain('/shipments?from=25');
  expect(kept).not.toContain('/shipments?from=1');
  expect(kept.filter(key => key.includes('/parties'))).toHaveLength(1);
});

test('a list too long for one value keeps its first rows', async () => {
  const { phone, cacheList } = await setUp();
  await cacheList(5000, { from: 'x' });
  const { entries } = (await phone.restart()).state().cache;
  const { items, nextCursor } = entries['/shipments?from=x'].answer;
  expect(items[0].id).toBe('x 0');
  expect(items.length).toBeGreaterThan(100);
  expect(nextCursor).not.toBeNull();
});

test('on a full device the cache gives way to the queue', async () => {
  const { phone, cacheList, book } = await setUp();
  await cacheList(50, { from: 'x' });
  phone.device.capacity = phone.device.used();
  expect((await book()).status).toBe('queued');
  expect(phone.device.keysOf('queue:')).toHaveLength(1);
});

test('a write that failed is an error, and never shows as pending', async () => {
  const { phone, book } = await setUp();
  phone.device.capacity = 0;
  expect((await book()).detail).toMatch('Not saved');
  expect(selectQueued(phone.state())).toEqual([]);
  expect(server.callsOf('createShipment')).toEqual([]);
});

test('a damaged or older cache entry is dropped at the start', async () => {
  const { phone } = await setUp();
  const [damaged, older] = phone.device.keysOf('cache:');
  const { values } = phone.device;
  values.set(damaged, '{"name":');
  values.set(older.replace('cache:1', 'cache:0'), values.get(older));
  values.delete(older);
  const { cache } = (await phone.restart()).state();
  expect(Object.keys(cache.entries)).toHaveLength(2);
  expect(phone.device.keysOf('cache:')).toHaveLength(2);
});
