import { memo } from 'react';

import { formatPieces, type ShipmentBrief } from '@haulbook/data';

import { IconButton, Row, Stack, Text } from '@app/components';

interface Props {
  shipment: ShipmentBrief;
  arrived: number;
  onChange: (shipment: ShipmentBrief, arrived: number) => void;
}

/** A tap counts every piece, or none. The buttons count them one at a time. */
export const CountRow = memo(({ shipment, arrived, onChange }: Props) => {
  const { waybill, pieces } = shipment;
  const isWhole = arrived === pieces;
  return (
    <Row
      mono
      title={waybill}
      subtitle={
        <>
          <Text strong tone={arrived > 0 && !isWhole ? 'warning' : 'muted'}>
            {`${arrived} of ${formatPieces(pieces)}`}
          </Text>
          {` · ${shipment.customerName}`}
        </>
      }
      checked={isWhole}
      onPress={() => onChange(shipment, isWhole ? 0 : pieces)}
      trailing={
        pieces > 1 && (
          <Stack row gap="xs">
            <IconButton
              icon="minus"
              label={`One piece fewer of ${waybill}`}
              disabled={arrived === 0}
              onPress={() => onChange(shipment, arrived - 1)}
            />
            <IconButton
              icon="plus"
              label={`One more piece of ${waybill}`}
              disabled={isWhole}
              onPress={() => onChange(shipment, arrived + 1)}
            />
          </Stack>
        )
      }
    />
  );
});
