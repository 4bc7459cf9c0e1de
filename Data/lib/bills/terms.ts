export const BILL_STATUSES = ['OPEN', 'PART_PAID', 'PAID', 'VOID'] as const;
export type BillStatus = (typeof BILL_STATUSES)[number];

export const BILL_STATUS_LABELS: Record<BillStatus, string> = {
  OPEN: 'Open',
  PART_PAID: 'Part paid',
  PAID: 'Paid',
  VOID: 'Void',
};
