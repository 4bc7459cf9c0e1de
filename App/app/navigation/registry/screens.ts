// One line for each feature: the `Screens` that its entry exports.
export { syncScreens } from '@app/features/sync';
