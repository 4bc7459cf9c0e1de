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

export const SHIPMENT_STATUS_LABELS: Record<ShipmentStatus, string> = {
  BOOKED: 'Booked',
  PICKED_UP: 'Picked up',
  LOADED: 'Loaded',
  IN_TRANSIT: 'In transit',
  AT_BRANCH: 'At branch',
  OUT_FOR_DELIVERY: 'Out for delivery',
  DELIVERED: 'Delivered',
  RETURNED: 'Returned',
  CANCELLED: 'Cancelled',
};

export const SERVICE_TYPE_LABELS: Record<ServiceType, string> = {
  STANDARD: 'Standard',
  EXPRESS: 'Express',
  FREIGHT: 'Freight',
};

export const PAYMENT_MODE_LABELS: Record<PaymentMode, string> = {
  PREPAID: 'Prepaid',
  TO_PAY: 'To pay',
  CREDIT: 'Credit',
};

export const WAYBILL_DIGITS = 6;

export const waybillOf = (branchCode: string, serial: number | string) =>
  branchCode + String(serial).padStart(WAYBILL_DIGITS, '0');
