import { z } from 'zod';

import { field } from '../core';

export const DOC_TYPES = ['INVOICE', 'VENDOR_BILL'] as const;
export type DocType = (typeof DOC_TYPES)[number];

/** Why something was voided, refunded or reversed. */
export const correctionInput = z.object({ reason: field.text(500) });

/** An invoice or a bill with something left to pay. */
export const openDocumentSchema = z.object({
  id: z.string(),
  docType: z.enum(DOC_TYPES),
  partyId: z.string(),
  partyName: z.string(),
  number: z.string(),
  date: z.string(),
  dueDate: z.string(),
  /** Rises in the order of issue. */
  seq: z.int(),
  total: z.string(),
  paidAmount: z.string(),
  balance: z.string(),
});

export type OpenDocument = z.output<typeof openDocumentSchema>;
