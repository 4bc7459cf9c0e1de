import { useState } from 'react';

import { countOf } from '@haulbook/data';

import {
  Banner,
  Columns,
  type LoadState,
  Screen,
  Stack,
  useFormat,
} from '@app/components';
import type { ScreenProps } from '@app/navigation';

import { FreightSheet } from '../components/FreightSheet';
import { NextSteps } from '../components/NextSteps';
import { ShipmentFacts } from '../components/ShipmentFacts';
import { ShipmentLinks } from '../components/ShipmentLinks';
import { ShipmentPills } from '../components/ShipmentPills';
import { Timeline } from '../components/Timeline';
import { useShipment } from '../hooks/useShipment';
import { useShipmentActions } from '../hooks/useShipmentActions';
import type { ShownShipment } from '../unsent';
import { joined, unbroken } from '../words';

function ShipmentDetail({
  shipment,
  state,
}: {
  shipment: ShownShipment;
  state: LoadState;
}) {
  const format = useFormat();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { main, buttons, menu, label } = useShipmentActions(shipment, () =>
    setIsCorrecting(true),
  );
  const refusal = shipment.unsentBooking?.refusal;
  return (
    <Screen
      title={shipment.waybill}
      monoTitle={!shipment.unsentBooking}
      subtitle={joined(
        shipment.customerName,
        `${shipment.originName} → ${shipment.destName}`,
        unbroken(countOf(shipment.pieces, 'piece')),
        unbroken(format.weight(shipment.chargeableWeightKg)),
      )}
      pills={<ShipmentPills shipment={shipment} />}
      actions={[label]}
      {...{ menu, state }}
    >
      {refusal && <Banner tone="danger">{refusal.detail}</Banner>}
      <Columns>
        <Stack>
          <NextSteps main={main} others={buttons} />
          <Timeline shipment={shipment} />
          <ShipmentLinks shipment={shipment} />
        </Stack>
        <Stack>
          <ShipmentFacts shipment={shipment} />
        </Stack>
      </Columns>
      {isCorrecting && (
        <FreightSheet
          shipment={shipment}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </Screen>
  );
}

export function ShipmentDetailScreen({ route }: ScreenProps<'ShipmentDetail'>) {
  const { shipment, state } = useShipment(route.params.id);
  if (!shipment) return <Screen title="Shipment" state={state} />;
  return <ShipmentDetail {...{ shipment, state }} />;
}
