import type { FieldValues } from 'react-hook-form';

import type { FieldProps } from '@app/components';

import { PartyField } from './PartyField';

/** The vendor whose vehicle it is. It stays empty for the firm's own. */
export function CarrierField<Values extends FieldValues, Output>(
  props: Pick<FieldProps<Values, Output>, 'control' | 'name'>,
) {
  return <PartyField {...props} label="Vendor" kind="VENDOR" optional />;
}
