import { shipmentFilters } from '@haulbook/data';

import { useCan } from '@app/features/session';
import { type ScreenProps, useAppNavigation } from '@app/navigation';

import { ShipmentList } from '../components/ShipmentList';

function useNewBooking(customerId?: string) {
  const navigation = useAppNavigation();
  return (
    useCan('operate') && {
      label: 'New Booking',
      onPress: () => navigation.navigate('BookingForm', { customerId }),
    }
  );
}

export function BookingsSection() {
  const add = useNewBooking();
  return (
    <ShipmentList
      filters={{}}
      actions={[add && { ...add, icon: 'plus' }]}
      empty={{
        icon: 'package-variant-closed',
        title: 'No bookings yet',
        message: 'Each booking gets a waybill and a label.',
        action: add,
      }}
    />
  );
}

export function ShipmentsSection() {
  return (
    <ShipmentList
      filters={{ view: 'movement' }}
      empty={{
        icon: 'map-marker-path',
        title: 'No shipments yet',
        message: 'A booking shows here once it is picked up.',
      }}
    />
  );
}

export function ShipmentListScreen({ route }: ScreenProps<'ShipmentList'>) {
  const { title = 'Shipments', q, ...given } = route.params ?? {};
  // From an address, the yes-or-no filters come as text.
  const filters = shipmentFilters.safeParse(given).data ?? {};
  const add = useNewBooking(filters.customerId);
  return (
    <ShipmentList
      {...{ title, filters, q }}
      actions={[filters.customerId && add && { ...add, icon: 'plus' }]}
      empty={{
        icon: 'package-variant-closed',
        title: 'No shipments here',
        message: 'Bookings, under Operations, lists them all.',
      }}
    />
  );
}
