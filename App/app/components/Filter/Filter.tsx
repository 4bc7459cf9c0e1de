import type { Maybe } from '../action';
import { Button } from '../Button/Button';
import { dialogs } from '../Dialogs/dialogs';
import type { MenuItem } from '../Dialogs/MenuDialog';
import type { Option } from '../option';

export interface FilterLook {
  /** What is filtered, such as "Status". */
  label: string;
  /** Larger, for a screen's `left`. */
  inBar?: boolean;
}

interface Props<T> extends FilterLook {
  /** The choice that filters nothing, such as "All statuses". Its value is undefined. */
  all: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T | undefined) => void;
}

export function Filter<T extends string>({
  all,
  options,
  value,
  onChange,
  ...look
}: Props<T>) {
  const choices = [{ value: undefined, label: all }, ...options];
  return (
    <MenuButton
      {...look}
      text={choices.find(choice => choice.value === value)?.label ?? all}
      items={choices.map(choice => ({
        label: choice.label,
        selected: choice.value === value,
        onPress: () => onChange(choice.value),
      }))}
    />
  );
}

/** Shows the current choice as `text`, and opens a menu of the others. */
export function MenuButton({
  label,
  inBar,
  text,
  items,
}: FilterLook & { text: string; items: Maybe<MenuItem>[] }) {
  return (
    <Button
      kind="plain"
      size={inBar ? 'action' : 'callout'}
      label={text}
      accessibilityLabel={`${label}: ${text}`}
      trailingIcon="chevron-down"
      onPress={() => {
        void dialogs.menu({ title: label, items });
      }}
    />
  );
}
