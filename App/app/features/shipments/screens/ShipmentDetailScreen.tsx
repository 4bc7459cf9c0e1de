import { useState } from 'react';

import { countOf } from '@haulbook/data';

import {
  Banner,
  Button,
  Columns,
  type LoadState,
  Screen,
  Stack,
  useFormat,
} from '@app/components';
import type { ScreenProps } from '@app/navigation';

import { FreightSheet } from '../components/FreightSheet';
import { ShipmentFacts } from '../components/ShipmentFacts';
import { ShipmentLinks } from '../components/ShipmentLinks';
import { ShipmentPills } from '../components/ShipmentPills';
import { Timeline } from '../components/Timeline';
import { useShipment } from '../hooks/useShipment';
import { useShipmentActions } from '../hooks/useShipmentActions';
import type { ShownShipment } from '../unsent';
import { joined } from '../words';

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
        countOf(shipment.pieces, 'piece'),
        format.weight(shipment.chargeableWeightKg),
      )}
      pills={<ShipmentPills shipment={shipment} />}
      actions={[label]}
      {...{ menu, state }}
    >
      {refusal && <Banner tone="danger">{refusal.detail}</Banner>}
      {(main || buttons.length > 0) && (
        <Stack gap="s">
          {main && <Button {...main} />}
          {buttons.map(
            action =>
              action && <Button key={action.label} kind="tinted" {...action} />,
          )}
        </Stack>
      )}
      <Columns>
        <Stack>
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
