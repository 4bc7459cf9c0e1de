import { Screen } from '@app/components';
import type { ScreenProps } from '@app/navigation';

import { PartyForm } from '../components/PartyForm';
import { usePartyRead } from '../hooks/useParties';

export function PartyFormScreen({
  route,
  navigation,
}: ScreenProps<'PartyForm'>) {
  const { id, kind } = route.params;
  const { party, state } = usePartyRead(id);
  if (id && !party) return <Screen title="Edit" state={state} />;
  return (
    <PartyForm
      kind={party?.kind ?? (kind === 'VENDOR' ? kind : 'CUSTOMER')}
      party={party}
      onSaved={saved =>
        id
          ? navigation.goBack()
          : navigation.replace('PartyDetail', { id: saved.id })
      }
    />
  );
}
