export const PICKUP_STATUSES = [
  'SCHEDULED',
  'COMPLETED',
  'FAILED',
  'CANCELLED',
] as const;
export type PickupStatus = (typeof PICKUP_STATUSES)[number];
