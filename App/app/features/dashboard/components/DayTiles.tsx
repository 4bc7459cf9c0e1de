import { Tile, Tiles, useFormat } from '@app/components';
import { useAppNavigation } from '@app/navigation';

import type { Figures } from './figures';

export function DayTiles({ dashboard, lists }: Figures) {
  const { push } = useAppNavigation();
  const format = useFormat();
  const { invoicesOverdue, receivable, payable } = dashboard;
  return (
    <Tiles>
      <Tile
        icon="package-variant-closed"
        label="Today’s bookings"
        value={dashboard.bookingsToday}
        onPress={() =>
          push('ShipmentList', {
            title: 'Today’s bookings',
            ...lists.bookingsToday,
          })
        }
      />
      <Tile
        icon="calendar-clock"
        tone="warning"
        label="Pickups due"
        value={dashboard.pickupsDue}
        onPress={() =>
          push('PickupList', { title: 'Pickups due', ...lists.pickupsDue })
        }
      />
      <Tile
        icon="truck-fast"
        tone="transit"
        label="In transit"
        value={dashboard.inTransit}
        onPress={() =>
          push('ShipmentList', { title: 'In transit', ...lists.inTransit })
        }
      />
      {invoicesOverdue !== undefined && (
        <Tile
          icon="alert-circle"
          tone={invoicesOverdue > 0 ? 'danger' : 'muted'}
          label="Invoices overdue"
          value={invoicesOverdue}
          onPress={() =>
            push('InvoiceList', {
              title: 'Invoices overdue',
              ...lists.invoicesOverdue,
            })
          }
        />
      )}
      {receivable && (
        <Tile
          icon="arrow-bottom-left"
          tone="success"
          label="Receivable"
          value={format.money(receivable)}
          onPress={() => push('Outstanding', { kind: 'CUSTOMER' })}
        />
      )}
      {payable && (
        <Tile
          icon="arrow-top-right"
          tone="muted"
          label="Payable"
          value={format.money(payable)}
          onPress={() => push('Outstanding', { kind: 'VENDOR' })}
        />
      )}
    </Tiles>
  );
}
