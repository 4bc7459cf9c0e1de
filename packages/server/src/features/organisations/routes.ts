import { foundingRoutes, organisationRoutes } from '@haulbook/data';

import { implement } from '../../http';

import { ORGANISATION } from './audit';
import { createOrganisation } from './founding';
import { getOrganisation } from './queries';
import { updateOrganisation } from './settings';

export const organisationEndpoints = [
  ...implement(foundingRoutes, { createOrganisation }),
  ...implement(
    organisationRoutes,
    {
      getOrganisation: (store, { id }) => getOrganisation(store, id),
      updateOrganisation,
    },
    ORGANISATION,
  ),
];
