import type { FieldValues } from 'react-hook-form';

import { Row, type RowProps } from '../Group/Row';
import type { Option } from '../option';
import { Segments } from '../Segments/Segments';

import { type FieldProps, useField } from './useField';

interface SegmentsProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  options: readonly Option[];
  onChange?: (value: string) => void;
}

/** Two or three choices, all in sight. It goes outside a Group. */
export function SegmentsField<Values extends FieldValues, Output>({
  options,
  onChange,
  ...props
}: SegmentsProps<Values, Output>) {
  const field = useField(props);
  function choose(value: string) {
    if (props.disabled || value === field.value) return;
    field.onChange(value);
    onChange?.(value);
  }
  return (
    <Segments
      role="radio"
      label={props.label}
      options={options}
      value={field.value}
      onChange={choose}
    />
  );
}

interface PickerProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, Pick<RowProps, 'actions' | 'monoValue'> {
  /** The chosen value, in words. */
  text?: string;
  placeholder?: string;
  onPress: () => unknown;
}

/** A row that opens a PickerSheet or a Sheet of more fields, and shows its name's error. */
export function PickerField<Values extends FieldValues, Output>({
  text,
  placeholder = 'Choose',
  onPress,
  actions,
  monoValue,
  ...props
}: PickerProps<Values, Output>) {
  const { error } = useField(props);
  return (
    <Row
      title={props.label}
      subtitle={props.hint}
      value={text || placeholder}
      valueTone="muted"
      monoValue={monoValue && Boolean(text)}
      disabled={props.disabled}
      {...{ onPress, actions, error }}
    />
  );
}
