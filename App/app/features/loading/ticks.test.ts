import { applyTicks } from './ticks';

const [a, b, late] = ['a', 'b', 'late'].map(id => ({ id }));
const read = (revision, shipmentIds) => ({
  sheet: { revision, shipmentIds },
  items: [a, b],
});
const tickedIn = (checklist, ticks) => [
  ...applyTicks(checklist, ticks).tickedIds,
];

test('ticks apply in order, before they are saved', () => {
  const ticks = [
    { items: [a, b], on: true },
    { items: [a], on: false },
  ];
  expect(tickedIn(read(1, []), ticks)).toEqual(['b']);
});

test('a saved tick outlasts a checklist that was read before it', () => {
  expect(
    tickedIn(read(1, []), [{ items: [a], on: true, revision: 2 }]),
  ).toEqual(['a']);
});

test('a later checklist wins, since another loader may have undone the tick', () => {
  expect(
    tickedIn(read(3, []), [{ items: [a], on: true, revision: 2 }]),
  ).toEqual([]);
});

test('a shipment scanned from outside the list joins it', () => {
  const { items } = applyTicks(read(1, []), [{ items: [late], on: true }]);
  expect(items).toEqual([a, b, late]);
});
