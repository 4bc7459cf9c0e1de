import { z } from 'zod';

import { field } from '../core';
import { settlementSchema } from '../payments';

import { BILL_STATUSES } from './terms';

export const vendorBillInput = z.object({
  vendorId: field.id,
  billNo: field.text(40),
  date: field.day,
  amount: field.positiveMoney,
  manifestId: field.id.nullish(),
});

export const vendorBillSchema = z.object({
  id: z.string(),
  vendorId: z.string(),
  vendorName: z.string(),
  billNo: z.string(),
  status: z.enum(BILL_STATUSES),
  date: z.string(),
  dueDate: z.string(),
  /** The day it entered the books. */
  postedOn: z.string(),
  amount: z.string(),
  paidAmount: z.string(),
  balance: z.string(),
  manifestId: z.string().nullable(),
  voidedAt: z.string().nullable(),
  voidReason: z.string().nullable(),
  createdAt: z.string(),
});

export const vendorBillDetailSchema = vendorBillSchema.extend({
  manifestNumber: z.string().nullable(),
  manifestCost: z.string().nullable(),
  ...settlementSchema.shape,
});

export type VendorBill = z.output<typeof vendorBillSchema>;
export type VendorBillDetail = z.output<typeof vendorBillDetailSchema>;
