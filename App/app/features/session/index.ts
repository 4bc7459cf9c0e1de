export { useCan, useMe, useOrg, usePermissions, useSession } from './hooks';
export { preferencesSlice, usePreference } from './preferences';
export { CAN_CHOOSE_SERVER, serverAddress } from './server-address';
export {
  expired,
  identified,
  selectOwner,
  selectServer,
  sessionSlice,
  signedOut,
} from './slice';
