export interface Option<T = string> {
  value: T;
  label: string;
}

/** Turns a table of labels, `{ PICKED_UP: 'Picked up' }`, into options. */
export const optionsOf = <T extends string>(labels: Record<T, string>) =>
  (Object.keys(labels) as T[]).map(value => ({ value, label: labels[value] }));
