import type { TextInput } from 'react-native';

interface MountedField {
  /** Why the typed text can't be read. The form then holds no value for it. */
  mistake?: string;
  input?: TextInput | null;
}

const forms = new WeakMap<object, Map<string, MountedField>>();

/** The fields that a form has on screen, by name. */
export function mountedFields(control: object) {
  const fields = forms.get(control) ?? new Map<string, MountedField>();
  forms.set(control, fields);
  return fields;
}

// React Native's views have this part of the DOM's API, though their types omit it.
const asNode = (input: TextInput) => input as unknown as Node;
const FOLLOWING = 4;
const precedes = (a: TextInput, b: TextInput) =>
  asNode(a).compareDocumentPosition(asNode(b)) === FOLLOWING;

/** Moves to the next text field down the screen, or puts the keyboard away after the last. */
export function focusNext(control: object, current: TextInput) {
  const [next] = [...mountedFields(control).values()]
    .flatMap(({ input }) => (input && precedes(current, input) ? [input] : []))
    .sort((a, b) => (precedes(a, b) ? -1 : 1));
  if (next) next.focus();
  else current.blur();
}
