import { defineRoutes } from '../core';

import { organisationInput, organisationSchema } from './schema';

export const foundingRoutes = defineRoutes({
  createOrganisation: {
    method: 'POST',
    path: '/orgs',
    summary: 'Create an organisation, with the caller as its admin',
    permission: 'signedIn',
    body: organisationInput,
    response: organisationSchema,
    creates: true,
  },
});
