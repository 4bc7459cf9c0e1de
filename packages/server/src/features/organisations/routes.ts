import { foundingRoutes } from '@haulbook/data';

import { implement } from '../../http';

import { createOrganisation } from './founding';

export const organisationEndpoints = implement(foundingRoutes, {
  createOrganisation,
});
