import { dashboardRoutes } from '@haulbook/data';

import { implement } from '../../http';

import { getDashboard } from './queries';

export const dashboardEndpoints = implement(dashboardRoutes, {
  getDashboard: (store, { query }) => getDashboard(store, query.branchId),
});
