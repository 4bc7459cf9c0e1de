import { z } from 'zod';

import { defineRoutes, field, listQuery, pageOf } from '../core';
import { correctionInput } from '../documents';

import {
  allocateInput,
  paymentDetailSchema,
  paymentFilters,
  paymentInput,
  paymentSchema,
  refundInput,
} from './schema';

export const paymentRoutes = defineRoutes({
  listPayments: {
    method: 'GET',
    path: '/payments',
    summary: 'List payments, latest first; q searches references and parties',
    permission: 'readBilling',
    query: listQuery.extend(paymentFilters.shape),
    response: pageOf(paymentSchema),
  },
  getPayment: {
    method: 'GET',
    path: '/payments/:id',
    summary: 'Read a payment, with its history',
    permission: 'readBilling',
    response: paymentDetailSchema,
  },
  createPayment: {
    method: 'POST',
    path: '/payments',
    summary: 'Record a payment; OPS only a receipt that names a shipment',
    permission: 'collect',
    body: paymentInput,
    response: paymentDetailSchema,
    creates: true,
  },
  allocatePayment: {
    method: 'POST',
    path: '/payments/:id/allocate',
    summary: 'Allocate what is left of a payment',
    permission: 'bill',
    body: allocateInput,
    response: paymentDetailSchema,
  },
  unallocatePayment: {
    method: 'POST',
    path: '/payments/:id/unallocate',
    summary: 'Take back what a payment paid on one document',
    permission: 'bill',
    body: z.object({ docId: field.id }),
    response: paymentDetailSchema,
  },
  refundPayment: {
    method: 'POST',
    path: '/payments/:id/refund',
    summary: 'Refund some or all of an advance',
    permission: 'bill',
    body: refundInput,
    response: paymentDetailSchema,
  },
  reversePayment: {
    method: 'POST',
    path: '/payments/:id/reverse',
    summary: 'Reverse a payment, which reopens what it paid',
    permission: 'bill',
    body: correctionInput,
    response: paymentDetailSchema,
  },
});
