import { useState } from 'react';

import { cargoOf, pickupInput } from '@haulbook/data';

import {
  Banner,
  DateField,
  dotted,
  EmptyState,
  FormScreen,
  Group,
  SearchField,
  TextField,
  TimeField,
  useField,
  useSchemaForm,
} from '@app/components';
import { addressOf, CargoFooter, CargoRow } from '@app/features/dock';
import { CarrierField } from '@app/features/parties';

import type { PickupDraft } from '../hooks/usePickupDraft';
import { type Choice, useShipmentChoices } from '../hooks/useShipmentChoices';

interface Props {
  title: string;
  draft: PickupDraft;
  onSubmit: (values: PickupDraft['values']) => Promise<void>;
}

export function PickupForm({ title, draft, onSubmit }: Props) {
  const form = useSchemaForm(pickupInput, {
    defaultValues: draft.values,
    onSubmit,
  });
  const { control } = form;
  const ticked = useField({ control, name: 'shipmentIds' });
  const [chosen, setChosen] = useState<Choice[]>(draft.shipments);
  const chosenIds = new Set(chosen.map(({ id }) => id));
  const { choices, q, setQ, state, loadMore } = useShipmentChoices(
    draft.shipments,
    chosen,
  );

  function choose(shipments: Choice[]) {
    setChosen(shipments);
    ticked.onChange(shipments.map(({ id }) => id));
    const consignor = shipments[0]?.consignor;
    // The address follows the first shipment until someone types their own.
    if (consignor && !draft.values.address && !isTyped()) {
      form.setValue('address', addressOf(consignor), { shouldValidate: true });
    }
  }
  function isTyped() {
    const offered = chosen[0]?.consignor;
    const address = form.getValues('address');
    return Boolean(address) && address !== (offered && addressOf(offered));
  }

  const toggle = (shipment: Choice) =>
    choose(
      chosenIds.has(shipment.id)
        ? chosen.filter(({ id }) => id !== shipment.id)
        : [...chosen, shipment],
    );

  return (
    <FormScreen
      title={title}
      form={form}
      state={state}
      pinned={ticked.error && <Banner tone="danger">{ticked.error}</Banner>}
      footer={<CargoFooter cargo={cargoOf(chosen)} />}
      list={{
        items: choices,
        keyOf: shipment => shipment.id,
        renderItem: shipment => (
          <CargoRow
            shipment={shipment}
            subtitle={dotted(
              shipment.customerName,
              shipment.consignor && addressOf(shipment.consignor),
            )}
            checked={chosenIds.has(shipment.id)}
            onPress={() => toggle(shipment)}
          />
        ),
        listTitle: 'Booked shipments',
        listAction: chosen.length < choices.length && {
          label: 'Select all',
          onPress: () => choose(choices),
        },
        onEndReached: loadMore,
        whenEmpty: (
          <EmptyState
            icon="package-variant-closed"
            title={q ? 'No matches' : 'Nothing to collect'}
            message="Booked shipments that are on no other pickup show here."
          />
        ),
      }}
    >
      <Group>
        <DateField control={control} name="date" label="Date" />
        <TimeField control={control} name="windowFrom" label="From" />
        <TimeField control={control} name="windowTo" label="Until" />
        <TextField
          control={control}
          name="assignee"
          label="Driver or vehicle"
          kind="name"
        />
        <CarrierField control={control} name="vendorId" />
        <TextField
          control={control}
          name="address"
          label="Address"
          kind="multiline"
          placeholder="Fills in from the first shipment"
        />
      </Group>
      <SearchField placeholder="Waybill or customer" onSearch={setQ} />
    </FormScreen>
  );
}
