export const SHEET_STATUSES = ['OPEN', 'FINAL'] as const;
export type SheetStatus = (typeof SHEET_STATUSES)[number];
