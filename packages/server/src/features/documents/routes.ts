import { documentRoutes } from '@haulbook/data';

import { implement } from '../../http';

import { listOpenDocuments } from './queries';

export const documentEndpoints = implement(documentRoutes, {
  listOpenDocuments,
});
