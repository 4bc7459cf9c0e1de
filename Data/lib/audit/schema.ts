import { z } from 'zod';

export const auditEntrySchema = z.object({
  id: z.string(),
  at: z.string(),
  userId: z.string(),
  userName: z.string(),
  /** The name of the route that was called, such as `voidInvoice`. */
  action: z.string(),
  recordId: z.string(),
  /** What people call the record, such as its waybill. */
  label: z.string(),
  changes: z.array(
    z.object({ field: z.string(), from: z.unknown(), to: z.unknown() }),
  ),
});

export type AuditEntry = z.output<typeof auditEntrySchema>;
