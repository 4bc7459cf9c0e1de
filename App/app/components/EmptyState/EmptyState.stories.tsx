import { dialogs, EmptyState } from '..';

export default { title: 'EmptyState' };

export const NoBookings = () => (
  <EmptyState
    icon="package-variant-closed"
    title="No bookings yet"
    message="Book a shipment and it gets its waybill number here."
    action={{ label: 'New Booking', onPress: () => dialogs.toast('Pressed') }}
  />
);
