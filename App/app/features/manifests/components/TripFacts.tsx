import { formatCargo, type Manifest } from '@haulbook/data';

import { Group, Row, useFormat } from '@app/components';
import { useAppNavigation } from '@app/navigation';

export function TripFacts({ manifest }: { manifest: Manifest }) {
  const navigation = useAppNavigation();
  const format = useFormat();
  const { dispatchedAt, receivedAt } = manifest;
  return (
    <Group title="Trip">
      <Row
        title={dispatchedAt ? 'Dispatched' : 'Departure'}
        value={format.dateTime(dispatchedAt ?? manifest.departAt)}
      />
      {receivedAt && (
        <Row title="Received" value={format.dateTime(receivedAt)} />
      )}
      {manifest.sheets.map(sheet => (
        <Row
          key={sheet.id}
          mono
          title={sheet.number}
          value={formatCargo(sheet, format)}
          onPress={() => navigation.push('LoadingSheet', { id: sheet.id })}
        />
      ))}
    </Group>
  );
}
