import type { TextInput } from 'react-native';

/** Nothing to do on a phone, where a tap on a row leaves the focus in the field. */
export const catchStrayKeys = (_field: TextInput | null) => () => {};
