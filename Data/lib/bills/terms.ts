export const BILL_STATUSES = ['OPEN', 'PART_PAID', 'PAID', 'VOID'] as const;
export type BillStatus = (typeof BILL_STATUSES)[number];
