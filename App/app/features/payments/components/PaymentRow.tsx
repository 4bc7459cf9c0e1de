import { methodAndReference, type Payment } from '@haulbook/data';

import { dialogs, Pill, Row, useFormat } from '@app/components';
import { type QueuedItem, queuePill, useMendActions } from '@app/features/sync';
import { useAppNavigation } from '@app/navigation';

import { SIDE_WORDS } from '../words';

import { PaymentPill } from './PaymentPill';

export function PaymentRow({ payment }: { payment: Payment }) {
  const navigation = useAppNavigation();
  const format = useFormat();
  const { id, direction, partyName, amount, waybill } = payment;
  return (
    <Row
      icon={direction === 'IN' ? 'arrow-bottom-left' : 'arrow-top-right'}
      iconTone={direction === 'IN' ? 'success' : 'muted'}
      title={partyName}
      subtitle={[
        SIDE_WORDS[direction].done,
        methodAndReference(payment),
        waybill,
      ]
        .filter(Boolean)
        .join(' · ')}
      value={format.money(amount)}
      pill={<PaymentPill payment={payment} />}
      dimmed={payment.reversedOn !== null}
      onPress={() => navigation.push('PaymentDetail', { id })}
    />
  );
}

export function PendingRow({ item }: { item: QueuedItem<'createPayment'> }) {
  const actionsFor = useMendActions();
  return (
    <Row
      icon="cloud-upload-outline"
      iconTone="muted"
      title="Pending"
      subtitle={item.summary}
      dimmed
      pill={<Pill {...queuePill(item)} />}
      error={item.refusal?.detail}
      onPress={() =>
        dialogs.menu({ title: item.summary, items: actionsFor(item) })
      }
    />
  );
}
