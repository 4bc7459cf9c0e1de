import { defineRoutes, listQuery } from '../core';

import { outstandingFilters, outstandingPageSchema } from './schema';

export const outstandingRoutes = defineRoutes({
  listOutstanding: {
    method: 'GET',
    path: '/outstanding',
    summary: 'List balances with their ageing, the largest first',
    permission: 'readBilling',
    query: listQuery.extend(outstandingFilters.shape),
    response: outstandingPageSchema,
  },
});
