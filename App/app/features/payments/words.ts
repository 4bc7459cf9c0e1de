import type { Direction } from '@haulbook/data';

export const DIRECTION_LABELS: Record<Direction, string> = {
  IN: 'Received from customer',
  OUT: 'Paid to vendor',
};

export const SIDE_WORDS = {
  IN: {
    done: 'Received',
    party: 'Customer',
    owing: 'Owes',
    documents: 'invoices',
  },
  OUT: {
    done: 'Paid',
    party: 'Vendor',
    owing: 'You owe',
    documents: 'bills',
  },
} as const;
