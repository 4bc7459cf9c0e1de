import { useState } from 'react';

import {
  compareMoney,
  invalid,
  isPositive,
  NO_MONEY,
  type ShipmentSummary,
} from '@haulbook/data';

import {
  Banner,
  Footer,
  FormScreen,
  Group,
  Row,
  Screen,
  useFormat,
  useSchemaForm,
} from '@app/components';
import { useShipment } from '@app/features/shipments';

import { blankPayment, paymentFormSchema, type PaymentValues } from '../form';
import { useRecordPayment } from '../hooks/useRecordPayment';

import { PaymentFields } from './PaymentFields';

interface Props {
  shipmentId: string;
  queuedId?: string;
  /** Those of the queued receipt that is being mended. */
  values?: PaymentValues;
  refusal?: string;
}

/** Money taken at the counter or the door, for one shipment. */
export function CollectForm(props: Props) {
  const { shipment, state } = useShipment(props.shipmentId);
  // A booking that syncs meanwhile leaves the queue before its record arrives.
  const [first, setFirst] = useState(shipment);
  if (shipment && !first) setFirst(shipment);
  const known = shipment ?? first;
  if (!known) return <Screen title="Collect" state={state} />;
  return <Receipt {...props} shipment={known} />;
}

function Receipt({
  shipmentId,
  queuedId,
  values,
  refusal,
  shipment: { waybill, customerId, customerName, toCollect },
}: Props & { shipment: ShipmentSummary }) {
  const { today, money } = useFormat();
  // A queued receipt is already counted as collected, so the server judges its edits.
  const left = queuedId ? undefined : (toCollect ?? NO_MONEY);
  const record = useRecordPayment(queuedId);
  const form = useSchemaForm(paymentFormSchema, {
    defaultValues: values ?? {
      ...blankPayment(today),
      partyId: customerId,
      amount: left && isPositive(left) ? left : '',
      method: 'CASH',
    },
    onSubmit(entry) {
      if (left && compareMoney(entry.amount, left) > 0) {
        throw invalid('amount', `Only ${money(left)} is left to collect`);
      }
      return record(
        { ...entry, partyId: customerId, shipmentId },
        [],
        customerName,
      );
    },
  });

  return (
    <FormScreen
      title="Collect"
      form={form}
      footer={
        <Footer
          label="Collecting"
          value={money(form.watch('amount') || NO_MONEY)}
          action={{
            label: 'Record',
            onPress: form.submit,
            busy: form.isSubmitting,
          }}
        />
      }
    >
      {refusal && <Banner tone="warning">{refusal}</Banner>}
      <Group>
        <Row
          mono
          title={waybill}
          subtitle={customerName}
          value={left && money(left)}
          subValue={left && 'to collect, with tax'}
        />
      </Group>
      <Group footer="It goes to this shipment’s invoice, now or when that is issued.">
        <PaymentFields control={form.control} />
      </Group>
    </FormScreen>
  );
}
