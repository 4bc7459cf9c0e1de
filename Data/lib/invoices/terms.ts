export const INVOICE_STATUSES = [
  'DRAFT',
  'ISSUED',
  'PART_PAID',
  'PAID',
  'VOID',
] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export const INVOICE_STATUS_LABELS: Record<InvoiceStatus, string> = {
  DRAFT: 'Draft',
  ISSUED: 'Issued',
  PART_PAID: 'Part paid',
  PAID: 'Paid',
  VOID: 'Void',
};
