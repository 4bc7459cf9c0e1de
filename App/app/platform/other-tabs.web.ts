/** Hears that another tab has changed the storage. Returns how to stop. */
export function listenToOtherTabs(onChange: () => void) {
  addEventListener('storage', onChange);
  return () => removeEventListener('storage', onChange);
}
