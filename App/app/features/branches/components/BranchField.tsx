import type { FieldValues } from 'react-hook-form';

import { type FieldProps, SelectField } from '@app/components';

import { branchLabel, useBranches } from '../hooks/useBranches';

interface Props<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  /** The label of a choice that empties the field. */
  none?: string;
  onChange?: (branchId: string) => void;
}

export function BranchField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
) {
  const { branches, state } = useBranches();
  return (
    <SelectField
      {...props}
      hint={(branches.length === 0 && state.error) || props.hint}
      options={branches.map(branch => ({
        value: branch.id,
        label: branchLabel(branch),
      }))}
    />
  );
}
