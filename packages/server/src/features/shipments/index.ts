export { briefShipments, describeShipments } from './describe';
export { countShipments } from './filters';
export { movedByConflict, moveShipments, noteShipments } from './timeline';
