export { cargoOfRows, LINE_COLUMNS } from './cargo';
export { cargoTable, letterheadOf, printedTime, routeEnds } from './printing';
export { alreadyMoved, requireVendor } from './refusals';
export { matchesTrip } from './search';
