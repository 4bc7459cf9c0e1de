export { briefShipments } from './describe';
export { countShipments, filterShipments } from './filters';
export { listShipments } from './list';
export { movedByConflict, moveShipments, noteShipments } from './timeline';
