import {
  countOf,
  formatDate,
  matchingRoutes,
  reconciliationRoutes,
} from '@haulbook/data';

import { auditSubject, implement } from '../../http';

import { createReconciliation, reopenReconciliation } from './closing';
import { getReconciliation, listReconciliations } from './history';
import { matchPayments } from './matching';
import { previewReconciliation } from './preview';

export const reconciliationEndpoints = [
  ...implement(
    reconciliationRoutes,
    {
      previewReconciliation: (store, { query }) =>
        previewReconciliation(store, query.periodEnd ?? store.today),
      listReconciliations: (store, { query }) =>
        listReconciliations(store, query),
      getReconciliation: (store, { id }) => getReconciliation(store, id),
      createReconciliation,
      reopenReconciliation,
    },
    auditSubject({
      read: getReconciliation,
      label: ({ periodEnd }) => `Period to ${formatDate(periodEnd)}`,
      fields: ['periodEnd', 'reopenedAt'],
    }),
  ),
  ...implement(
    matchingRoutes,
    { matchPayments },
    auditSubject({
      read: async (_store, id) => ({ id, paymentIds: [] }),
      label: ({ paymentIds }) => countOf(paymentIds.length, 'payment'),
      fields: [],
    }),
  ),
];
