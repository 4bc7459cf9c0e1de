import type { OpenDocument } from '@haulbook/data';

import { Group, Row, useFormat } from '@app/components';
import {
  DueText,
  outcomeOf,
  ShortList,
  useOpenRecord,
} from '@app/features/documents';
import { useAppNavigation } from '@app/navigation';

import { useIsSideBySide } from '../hooks/useIsSideBySide';
import type { Matching } from '../hooks/useMatching';

export function DocumentsToMatch({ matching }: { matching: Matching }) {
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  const isSideBySide = useIsSideBySide();
  const { money } = useFormat();
  const { payment, documents, ticked, allocations } = matching;
  const shares = new Map(allocations.map(one => [one.docId, one.amount]));
  const noun = payment
    ? { IN: 'invoices', OUT: 'bills' }[payment.direction]
    : 'invoices and bills';

  function effectOn({ id, balance }: OpenDocument) {
    const share = shares.get(id);
    if (!share) return ticked.has(id) && 'Nothing left for it';
    return outcomeOf(share, balance, money);
  }

  return (
    <Group
      title={`Open ${noun}${payment && isSideBySide ? ` · ${payment.partyName}` : ''}`}
      action={
        payment &&
        documents.length > 0 && {
          label: 'Split by hand',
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
            subValue={effectOn(document)}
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
