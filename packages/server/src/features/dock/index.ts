export { cargoOfRows, idsOf, LINE_COLUMNS } from './cargo';
export { cargoTable, letterheadOf, printedTime, routeEnds } from './printing';
export { alreadyMoved, requireVendor } from './refusals';
export {
  pageOfTrips,
  tripsOfVehicle,
  tripsWith,
  vehicleColumns,
} from './search';
