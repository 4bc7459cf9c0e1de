// Features import this file, so it must not import AppNavigator, which imports them.
export type { ScreenProps, Screens } from './types';
export { useAppNavigation } from './useAppNavigation';
