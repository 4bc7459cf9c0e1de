export const SHIPMENT_STATUSES = [
  'BOOKED',
  'PICKED_UP',
  'LOADED',
  'IN_TRANSIT',
  'AT_BRANCH',
  'OUT_FOR_DELIVERY',
  'DELIVERED',
  'RETURNED',
  'CANCELLED',
] as const;
export type ShipmentStatus = (typeof SHIPMENT_STATUSES)[number];

export const SERVICE_TYPES = ['STANDARD', 'EXPRESS', 'FREIGHT'] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

export const PAYMENT_MODES = ['PREPAID', 'TO_PAY', 'CREDIT'] as const;
export type PaymentMode = (typeof PAYMENT_MODES)[number];
