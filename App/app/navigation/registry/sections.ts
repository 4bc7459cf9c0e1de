// One line for each section, under the name that `tabs.ts` gives it.
export {
  CustomersSection as Customers,
  VendorsSection as Vendors,
} from '@app/features/parties';
export { SettingsSection as Settings } from '@app/features/settings';
export {
  BookingsSection as Bookings,
  ShipmentsSection as Shipments,
} from '@app/features/shipments';
