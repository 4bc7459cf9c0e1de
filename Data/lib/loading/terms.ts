export const SHEET_STATUSES = ['OPEN', 'FINAL'] as const;
export type SheetStatus = (typeof SHEET_STATUSES)[number];

export const SHEET_STATUS_LABELS: Record<SheetStatus, string> = {
  OPEN: 'Open',
  FINAL: 'Final',
};

export const sheetNumber = (serial: number) =>
  `LS${String(serial).padStart(6, '0')}`;
