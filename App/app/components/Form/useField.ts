import { type RefObject, useEffect } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import type { TextInput } from 'react-native';

import { flattenErrors } from './errors';
import { mountedFields } from './registry';

export interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export interface FieldProps<
  Values extends FieldValues,
  Output = Values,
> extends Binding<Values, Output> {
  label: string;
  /** A small line under the label. */
  hint?: string;
  disabled?: boolean;
}

/** Binds a control to a form. Its `error` covers the name and everything under it. */
export function useField<Values extends FieldValues, Output>(
  { control, name }: Binding<Values, Output>,
  input?: RefObject<TextInput | null>,
) {
  const { field, fieldState } = useController({ control, name });

  useEffect(() => {
    const fields = mountedFields(control);
    fields.set(name, {
      get input() {
        return input?.current;
      },
    });
    return () => {
      fields.delete(name);
    };
  }, [control, name, input]);

  return { ...field, error: flattenErrors(fieldState.error)[0]?.message };
}
