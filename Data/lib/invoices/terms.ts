export const INVOICE_STATUSES = [
  'DRAFT',
  'ISSUED',
  'PART_PAID',
  'PAID',
  'VOID',
] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];
