export { countPickups } from './list';
export { releaseFromPickup } from './members';
