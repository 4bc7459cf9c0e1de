export const PICKUP_STATUSES = [
  'SCHEDULED',
  'COMPLETED',
  'FAILED',
  'CANCELLED',
] as const;
export type PickupStatus = (typeof PICKUP_STATUSES)[number];

export const PICKUP_STATUS_LABELS: Record<PickupStatus, string> = {
  SCHEDULED: 'Scheduled',
  COMPLETED: 'Completed',
  FAILED: 'Failed',
  CANCELLED: 'Cancelled',
};
