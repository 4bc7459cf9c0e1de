import { auditRoutes } from './audit';
import { authRoutes } from './auth';
import { branchRoutes } from './branches';
import { loadingRoutes, sheetTickRoutes } from './loading';
import { manifestRoutes } from './manifests';
import { foundingRoutes, organisationRoutes } from './organisations';
import { outstandingRoutes } from './outstanding';
import { partyRoutes } from './parties';
import { pickupRoutes } from './pickups';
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
  ...pickupRoutes,
  ...loadingRoutes,
  ...sheetTickRoutes,
  ...manifestRoutes,
};

export type Api = typeof API;
export type RouteName = keyof Api;
