import { useState } from 'react';

import { matchesSearch, type ShipmentSummary } from '@haulbook/data';

import { PickerSheet, useFormat } from '@app/components';
import { addressOf } from '@app/features/dock';

interface Props {
  /** The customer's latest shipment to each. */
  shipments: ShipmentSummary[];
  onPick: (shipment: ShipmentSummary) => void;
  onClose: () => void;
}

export function RecentConsignees({ shipments, ...picker }: Props) {
  const format = useFormat();
  const [q, setQ] = useState('');
  return (
    <PickerSheet
      {...picker}
      title="Recent Consignees"
      search={{ placeholder: 'Name, address or phone', onSearch: setQ }}
      items={shipments.filter(({ consignee }) =>
        matchesSearch(Object.values(consignee).join(' '), q),
      )}
      keyOf={({ id }) => id}
      rowOf={({ consignee, bookedOn }) => ({
        title: consignee.name,
        subtitle: addressOf(consignee),
        subValue: format.day(bookedOn),
      })}
      listNote="The route, service and package sizes come from the last booking to them."
      empty={{ icon: 'history', title: 'No past consignees' }}
    />
  );
}
