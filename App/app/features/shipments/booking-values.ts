import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';

import {
  type BookingInput,
  type bookingInput,
  freightForReturn,
  isPositive,
  type Party,
  type Shipment,
  type ShipmentContact,
  type ShipmentSummary,
} from '@haulbook/data';

import type { SchemaForm } from '@app/components';

export type BookingValues = z.input<ReturnType<typeof bookingInput>>;
export type BookingStart = DefaultValues<BookingValues>;
export type BookingForm = SchemaForm<BookingValues, BookingInput>;

// The form holds "" for a number that hasn't been typed.
export const BLANK_LINE = {
  count: 1,
  weightKg: '',
  lengthCm: '',
  widthCm: '',
  heightCm: '',
  description: '',
} as unknown as BookingValues['packages'][number];

export const contactOf = ({
  name = '',
  phone = '',
  address = '',
  city = '',
}: Partial<ShipmentContact> = {}) => ({ name, phone, address, city });

export const paymentModeFor = ({ creditDays }: Party) =>
  creditDays > 0 ? 'CREDIT' : 'PREPAID';

export const newBooking = (
  customer: Party | undefined,
  originBranchId = '',
  destBranchId = '',
): BookingStart => ({
  customerId: customer?.id ?? '',
  consignor: contactOf(customer),
  consignee: contactOf(),
  originBranchId,
  destBranchId,
  serviceType: 'STANDARD',
  paymentMode: customer ? paymentModeFor(customer) : 'CREDIT',
  declaredValue: '',
  freight: '',
  packages: [BLANK_LINE],
});

export const copyOfBooking = (shipment: ShipmentSummary): BookingStart => ({
  customerId: shipment.customerId,
  consignor: shipment.consignor,
  consignee: shipment.consignee,
  originBranchId: shipment.originBranchId,
  destBranchId: shipment.destBranchId,
  serviceType: shipment.serviceType,
  paymentMode: shipment.paymentMode,
  declaredValue: isPositive(shipment.declaredValue)
    ? shipment.declaredValue
    : '',
  freight: shipment.freight,
  packages: shipment.packages,
});

/** A returned shipment can't be invoiced, so its return starts with the freight still unbilled. */
export const returnOfBooking = (shipment: Shipment): BookingStart => ({
  ...copyOfBooking(shipment),
  returnOfId: shipment.id,
  consignor: shipment.consignee,
  consignee: shipment.consignor,
  originBranchId: shipment.destBranchId,
  destBranchId: shipment.originBranchId,
  freight: freightForReturn(shipment),
});
