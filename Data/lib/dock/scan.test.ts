import { matchScan } from './scan';

const shipments = ['DEL000130', 'BOM001130', 'DEL000131'].map(waybill => ({
  waybill,
}));

test.each([
  ['DEL000130', 'DEL000130'],
  [' del 000 130\t', 'DEL000130'],
  ['DEL-000131', 'DEL000131'],
  ['31', 'DEL000131'],
  ['0130', 'DEL000130'],
  ['१३१', 'DEL000131'],
])('"%s" finds %s', (typed, waybill) => {
  expect(matchScan(typed, shipments)).toEqual({ found: { waybill } });
});

test('digits that fit two waybills are never guessed', () => {
  expect(matchScan('130', shipments)).toEqual({
    ambiguous: '130 fits DEL000130, BOM001130. Type more digits',
  });
});

test.each(['MAA000131', 'L000131', '13', '?'])('"%s" finds nothing', typed => {
  expect(matchScan(typed, shipments)).toEqual({ unknown: typed });
});
