import { useState } from 'react';

import type { Payment } from '@haulbook/data';

import { useAction } from '@app/api';
import { dialogs, Group, Row, useFormat } from '@app/components';
import { useCan } from '@app/features/session';
import { useAppNavigation } from '@app/navigation';

const SHOWN_AT_FIRST = 20;

export function AllocationsGroup({ id, allocations }: Payment) {
  const navigation = useAppNavigation();
  const format = useFormat();
  const canBill = useCan('bill');
  const unallocate = useAction('unallocatePayment');
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  if (allocations.length === 0) return null;

  async function takeBack({
    docId,
    number,
    amount,
  }: Payment['allocations'][0]) {
    const isSure = await dialogs.confirm({
      title: `Take ${format.money(amount)} back from ${number}?`,
      message:
        'That much is open again from today, and the money can be allocated elsewhere.',
      confirmLabel: 'Take back',
    });
    if (isSure) await unallocate({ id, body: { docId } });
  }

  return (
    <Group title="Allocated to">
      {allocations.slice(0, count).map(allocation => (
        <Row
          key={allocation.docId}
          mono
          title={allocation.number}
          value={format.money(allocation.amount)}
          valueTone="text"
          onPress={() =>
            navigation.push(
              allocation.docType === 'INVOICE' ? 'InvoiceDetail' : 'BillDetail',
              { id: allocation.docId },
            )
          }
          actions={[
            canBill && {
              label: 'Take back',
              accessibilityLabel: `Take back from ${allocation.number}`,
              onPress: () => takeBack(allocation),
            },
          ]}
        />
      ))}
      {allocations.length > count && (
        <Row
          title={`${allocations.length - count} more`}
          tone="accent"
          onPress={() => setCount(count * 5)}
        />
      )}
    </Group>
  );
}
