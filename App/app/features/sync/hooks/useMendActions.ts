import {
  asUnallocatedPayment,
  canSaveUnallocated,
  SHIPMENT_STATUS_LABELS,
} from '@haulbook/data';

import { useAction } from '@app/api';
import { type Action, dialogs, type Maybe } from '@app/components';
import { useCan } from '@app/features/session';
import { useAppNavigation } from '@app/navigation';

import type { QueuedItem } from '../queue/item';

import { useSubmitDraft } from './useSubmit';
import { useQueue } from './useSync';

type QueuedEvent = QueuedItem<'addShipmentEvent'>;

const withBody = (
  item: QueuedEvent,
  changes: Partial<QueuedEvent['input']['body']>,
) => ({
  ...item,
  input: { ...item.input, body: { ...item.input.body, ...changes } },
});

/** What a person can do about an unsent item, for a row's `actions` or a menu. */
export function useMendActions() {
  const navigation = useAppNavigation();
  const queue = useQueue();
  const submit = useSubmitDraft();
  const getShipment = useAction('getShipment');
  const canBill = useCan('bill');
  const openForm = (form: 'BookingForm' | 'PaymentForm', queuedId: string) =>
    navigation.navigate(form, { queuedId });

  function forPayment(item: QueuedItem<'createPayment'>): Maybe<Action>[] {
    const code = item.refusal?.code ?? '';
    const hasLostItsShipment =
      code === 'NOT_FOUND' && Boolean(item.input.body.shipmentId);
    const unallocated = {
      ...item,
      input: { body: asUnallocatedPayment(item.input.body) },
    };
    return [
      canBill &&
        (canSaveUnallocated(code) || hasLostItsShipment) && {
          label: 'Save unallocated',
          onPress: () => submit(unallocated),
        },
      {
        label: 'Edit',
        onPress: () => openForm('PaymentForm', item.id),
      },
    ];
  }

  function forEvent(item: QueuedEvent): Maybe<Action>[] {
    const { status, note, receiverName } = item.input.body;
    const field = status === 'DELIVERED' ? 'receiverName' : 'note';
    async function saveAsNote() {
      const shipment = await getShipment({ id: item.input.id });
      const parts = [
        status && `Reported as ${SHIPMENT_STATUS_LABELS[status].toLowerCase()}`,
        receiverName && `Received by ${receiverName}`,
        note,
      ];
      return submit(
        withBody(item, {
          status: null,
          receiverName: null,
          expectedStatus: shipment.status,
          note: parts.filter(Boolean).join('. '),
        }),
      );
    }
    return [
      item.refusal?.status === 409 && {
        label: 'Save as a note',
        onPress: saveAsNote,
      },
      {
        label: 'Edit',
        onPress: () =>
          dialogs.prompt({
            title: item.summary,
            label: field === 'note' ? 'Note' : 'Received by',
            initialValue: item.input.body[field] ?? '',
            submit: text => submit(withBody(item, { [field]: text })),
          }),
      },
    ];
  }

  function toChange(item: QueuedItem): Maybe<Action>[] {
    if (item.name === 'createPayment') return forPayment(item);
    if (item.name === 'addShipmentEvent') return forEvent(item);
    return [{ label: 'Edit', onPress: () => openForm('BookingForm', item.id) }];
  }

  async function discard({ id, summary, refusal }: QueuedItem) {
    const isSure = await dialogs.confirm({
      title: 'Discard this for good?',
      message: refusal
        ? summary
        : `${summary}\nIf it has already reached the server, it stays there.`,
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (isSure) await queue().discard(id);
  }

  return (item: QueuedItem): Maybe<Action>[] => [
    ...(item.refusal?.code === 'KEY_REUSED'
      ? []
      : [
          ...toChange(item),
          item.refusal && { label: 'Retry', onPress: () => submit(item) },
        ]),
    { label: 'Discard', destructive: true, onPress: () => discard(item) },
  ];
}
