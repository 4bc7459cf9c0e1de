export { countPickups } from './list';
export { refreshPickup, releaseFromPickup } from './members';
