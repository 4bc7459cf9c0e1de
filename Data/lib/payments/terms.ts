export const DIRECTIONS = ['IN', 'OUT'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** Who a payment in each direction is with, and what it pays. */
export const PAYMENT_SIDES = {
  IN: { partyKind: 'CUSTOMER', docType: 'INVOICE' },
  OUT: { partyKind: 'VENDOR', docType: 'VENDOR_BILL' },
} as const;

export const PAYMENT_METHODS = [
  'CASH',
  'BANK_TRANSFER',
  'CHEQUE',
  'CARD',
  'OTHER',
] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  CASH: 'Cash',
  BANK_TRANSFER: 'Bank transfer',
  CHEQUE: 'Cheque',
  CARD: 'Card',
  OTHER: 'Other',
};

/** "Cheque · 004417" */
export const methodAndReference = (payment: {
  method: PaymentMethod;
  reference?: string | null;
}) =>
  [PAYMENT_METHOD_LABELS[payment.method], payment.reference]
    .filter(Boolean)
    .join(' · ');
