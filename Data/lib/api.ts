import { auditRoutes } from './audit';
import { authRoutes } from './auth';
import { billRoutes } from './bills';
import { branchRoutes } from './branches';
import { dashboardRoutes } from './dashboard';
import { documentRoutes } from './documents';
import { exportRoutes } from './exports';
import { invoiceRoutes } from './invoices';
import { loadingRoutes, sheetTickRoutes } from './loading';
import { manifestRoutes } from './manifests';
import { foundingRoutes, organisationRoutes } from './organisations';
import { outstandingRoutes } from './outstanding';
import { partyRoutes } from './parties';
import { paymentRoutes } from './payments';
import { pickupRoutes } from './pickups';
import { matchingRoutes, reconciliationRoutes } from './reconciliation';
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
  ...billRoutes,
  ...branchRoutes,
  ...dashboardRoutes,
  ...documentRoutes,
  ...exportRoutes,
  ...foundingRoutes,
  ...inviteRoutes,
  ...invoiceRoutes,
  ...joiningRoutes,
  ...loadingRoutes,
  ...manifestRoutes,
  ...matchingRoutes,
  ...memberRoutes,
  ...organisationRoutes,
  ...outstandingRoutes,
  ...partyRoutes,
  ...paymentRoutes,
  ...pickupRoutes,
  ...reconciliationRoutes,
  ...resetLinkRoutes,
  ...sheetTickRoutes,
  ...shipmentRoutes,
};

export type Api = typeof API;
export type RouteName = keyof Api;
