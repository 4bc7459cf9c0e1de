import { z } from 'zod';

import { field } from '../core';
import { cargoSchema } from '../dock';
import { shipmentBriefSchema, shipmentSummarySchema } from '../shipments';

import { isWindowInOrder, WINDOW_ORDER_MESSAGE } from './rules';
import { PICKUP_STATUSES } from './terms';

const pickupFields = z.object({
  shipmentIds: field.ids().min(1, 'Choose at least one shipment'),
  date: field.day,
  windowFrom: field.timeOfDay,
  windowTo: field.timeOfDay,
  address: field.text(700),
  assignee: field.text(),
  vendorId: field.id.nullish(),
});

export const pickupInput = pickupFields.refine(isWindowInOrder, {
  path: ['windowTo'],
  error: WINDOW_ORDER_MESSAGE,
});

export const pickupChanges = pickupFields
  .extend({ status: field.oneOf(PICKUP_STATUSES) })
  .partial();

export const pickupOutcome = z
  .object({
    outcome: field.oneOf(['COMPLETED', 'FAILED']),
    failReason: field.optionalText().nullish(),
    missedShipmentIds: field.ids().nullish(),
  })
  .refine(({ outcome, failReason }) => outcome !== 'FAILED' || failReason, {
    path: ['failReason'],
    error: 'Say why the pickup failed',
  });

export const pickupFilters = z.object({
  status: field.oneOf(PICKUP_STATUSES).optional(),
  branchId: field.id.optional(),
  vendorId: field.id.optional(),
  assignee: field.text().optional(),
  date: field.day.optional(),
  due: field.flag.optional().describe('Scheduled for today or earlier'),
  late: field.flag.optional().describe('Scheduled for a day that has passed'),
});

export const pickupSummarySchema = cargoSchema.extend({
  id: z.string(),
  branchId: z.string(),
  branchCode: z.string(),
  customerNames: z.array(z.string()),
  date: z.string(),
  windowFrom: z.string(),
  windowTo: z.string(),
  address: z.string(),
  assignee: z.string(),
  vendorId: z.string().nullable(),
  vendorName: z.string().nullable(),
  status: z.enum(PICKUP_STATUSES),
  failReason: z.string().nullable(),
  missedShipmentIds: z.array(z.string()),
});

export const pickupSchema = pickupSummarySchema.extend({
  shipments: z.array(shipmentBriefSchema),
  /** The consignor of its first shipment, for the driver to ring. */
  contact: shipmentSummarySchema.shape.consignor.nullable(),
});

export type PickupFilters = z.output<typeof pickupFilters>;
export type PickupSummary = z.output<typeof pickupSummarySchema>;
export type Pickup = z.output<typeof pickupSchema>;
