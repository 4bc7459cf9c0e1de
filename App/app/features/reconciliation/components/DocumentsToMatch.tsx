import { type OpenDocument, subtractMoney } from '@haulbook/data';

import { Group, Row, useFormat } from '@app/components';
import { DueText } from '@app/features/documents';
import { useOpenRecord } from '@app/features/outstanding';
import { useAppNavigation } from '@app/navigation';

import type { Matching } from '../hooks/useMatching';

import { ShortList } from './ShortList';

export function DocumentsToMatch({ matching }: { matching: Matching }) {
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  const { money } = useFormat();
  const { payment, documents, ticked, allocations } = matching;
  const shares = new Map(allocations.map(one => [one.docId, one.amount]));
  const noun = payment
    ? { IN: 'invoices', OUT: 'bills' }[payment.direction]
    : 'invoices and bills';

  function outcomeOf({ id, balance }: OpenDocument) {
    const share = shares.get(id);
    if (!share) return ticked.has(id) && 'Nothing left for it';
    return share === balance
      ? 'Settles it'
      : `${money(subtractMoney(balance, share))} left`;
  }

  return (
    <Group
      title={`Open ${noun}${payment ? ` · ${payment.partyName}` : ''}`}
      action={
        payment &&
        documents.length > 0 && {
          label: 'Split',
          accessibilityLabel: 'Split the payment by hand',
          onPress: () => navigation.navigate('Allocate', { id: payment.id }),
        }
      }
    >
      <ShortList
        key={payment?.id}
        items={documents}
        empty={`No open ${noun}`}
        renderItem={document => (
          <Row
            key={document.id}
            mono
            title={document.number}
            subtitle={
              <>
                {!payment && `${document.partyName} · `}
                <DueText {...document} />
              </>
            }
            value={money(document.balance)}
            subValue={outcomeOf(document)}
            checked={payment && ticked.has(document.id)}
            onPress={() =>
              payment
                ? matching.toggle(document.id)
                : openRecord({ ...document, docId: document.id })
            }
          />
        )}
      />
    </Group>
  );
}
