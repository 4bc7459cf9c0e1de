import type { TextInput } from 'react-native';

const TAKES_KEYS = 'input, textarea, select, [aria-modal]';

/**
 * A click moves the browser's focus to the row, and a scanner's Enter would then
 * press it. This hands a typed letter or digit to the field. Returns how to stop.
 */
export function catchStrayKeys(field: TextInput | null) {
  function onKey({ key, target, ctrlKey, metaKey, altKey }: KeyboardEvent) {
    if (ctrlKey || metaKey || altKey || !/^[a-z\d]$/i.test(key)) return;
    if (target instanceof Element && target.closest(TAKES_KEYS)) return;
    // A field on a screen underneath can't take the focus, so it needs no check.
    field?.focus();
  }
  document.addEventListener('keydown', onKey, true);
  return () => document.removeEventListener('keydown', onKey, true);
}
