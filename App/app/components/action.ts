import type { IconName } from './Icon/Icon';

/** Something the user can do. Buttons, headers, rows and menus all take it. */
export interface Action {
  label: string;
  /** If it returns a promise, the control is busy until then and a rejection is shown. */
  onPress: () => unknown;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  destructive?: boolean;
  /** A fuller name, where several controls share one label. */
  accessibilityLabel?: string;
}

/** Lets a caller write `canEdit && { … }`. */
export type Maybe<T> = T | false | '' | null | undefined;

export const present = <T>(items: readonly Maybe<T>[] = []) =>
  items.filter((item): item is T => Boolean(item));
