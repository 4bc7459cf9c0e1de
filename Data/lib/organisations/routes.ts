import { defineRoutes } from '../core';

import {
  organisationChanges,
  organisationInput,
  organisationSchema,
} from './schema';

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

export const organisationRoutes = defineRoutes({
  getOrganisation: {
    method: 'GET',
    path: '/orgs/:id',
    summary: 'Read the organisation’s settings',
    permission: 'readOperations',
    response: organisationSchema,
  },
  updateOrganisation: {
    method: 'PATCH',
    path: '/orgs/:id',
    summary: 'Change the organisation’s settings',
    permission: 'administer',
    body: organisationChanges,
    response: organisationSchema,
  },
});
