export const LEDGER_KINDS = [
  'DOCUMENT',
  'VOID',
  'PAYMENT',
  'REFUND',
  'REVERSAL',
] as const;
export type LedgerKind = (typeof LEDGER_KINDS)[number];
