import { outstandingRoutes } from '@haulbook/data';

import { implement } from '../../http';

import { listOutstanding } from './queries';

export const outstandingEndpoints = implement(outstandingRoutes, {
  listOutstanding: (store, { query }) => listOutstanding(store, query),
});
