import { defineRoutes, field, listQuery } from '../core';

import {
  ledgerPageSchema,
  ledgerRange,
  outstandingFilters,
  outstandingPageSchema,
} from './schema';

export const outstandingRoutes = defineRoutes({
  listOutstanding: {
    method: 'GET',
    path: '/outstanding',
    summary: 'List balances with their ageing, the largest first',
    permission: 'readBilling',
    query: listQuery.extend(outstandingFilters.shape),
    response: outstandingPageSchema,
  },
  getLedger: {
    method: 'GET',
    path: '/parties/:id/ledger',
    summary: 'List a party’s entries by date, with a running balance',
    permission: 'readBilling',
    query: ledgerRange.safeExtend({
      ...listQuery.omit({ q: true }).shape,
      latestFirst: field.flag.optional(),
    }),
    response: ledgerPageSchema,
  },
  getStatementPdf: {
    method: 'GET',
    path: '/parties/:id/ledger/pdf',
    summary: 'Print a party’s ledger as a statement of account',
    permission: 'readBilling',
    query: ledgerRange,
    response: 'pdf',
  },
});
