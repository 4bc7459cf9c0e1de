import { auditRoutes } from './audit';
import { authRoutes } from './auth';
import { branchRoutes } from './branches';
import { foundingRoutes, organisationRoutes } from './organisations';
import { outstandingRoutes } from './outstanding';
import { partyRoutes } from './parties';
import { shipmentRoutes } from './shipments';
import {
  inviteRoutes,
  joiningRoutes,
  memberRoutes,
  resetLinkRoutes,
} from './staff';

/** Every call of the API, by name. */
export const API = {
  ...auditRoutes,
  ...authRoutes,
  ...branchRoutes,
  ...foundingRoutes,
  ...inviteRoutes,
  ...joiningRoutes,
  ...memberRoutes,
  ...organisationRoutes,
  ...outstandingRoutes,
  ...partyRoutes,
  ...resetLinkRoutes,
  ...shipmentRoutes,
};

export type Api = typeof API;
export type RouteName = keyof Api;
