export { useCan, useMe, useOrg, usePermissions, useSession } from './hooks';
export {
  type Preferences,
  preferencesSlice,
  usePreference,
} from './preferences';
export { CAN_CHOOSE_SERVER, serverAddress } from './server-address';
export {
  expired,
  identified,
  selectOwner,
  selectServer,
  type Session,
  sessionSlice,
  signedOut,
} from './slice';
