/** A phone runs one copy of the app, so no other changes its storage. */
export const listenToOtherTabs =
  (_onChange: () => void): (() => void) =>
  () => {};
