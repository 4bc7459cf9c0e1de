import { auditEndpoints } from './audit/routes';
import { authEndpoints } from './auth/routes';
import { billEndpoints } from './bills/routes';
import { branchEndpoints } from './branches/routes';
import { dashboardEndpoints } from './dashboard/routes';
import { documentEndpoints } from './documents/routes';
import { exportEndpoints } from './exports/routes';
import { invoiceEndpoints } from './invoices/routes';
import { loadingEndpoints } from './loading/routes';
import { manifestEndpoints } from './manifests/routes';
import { organisationEndpoints } from './organisations/routes';
import { outstandingEndpoints } from './outstanding/routes';
import { partyEndpoints } from './parties/routes';
import { paymentEndpoints } from './payments/routes';
import { pickupEndpoints } from './pickups/routes';
import { reconciliationEndpoints } from './reconciliation/routes';
import { shipmentEndpoints } from './shipments/routes';
import { staffEndpoints } from './staff/routes';

export const ENDPOINTS = [
  auditEndpoints,
  authEndpoints,
  billEndpoints,
  branchEndpoints,
  dashboardEndpoints,
  documentEndpoints,
  exportEndpoints,
  invoiceEndpoints,
  loadingEndpoints,
  manifestEndpoints,
  organisationEndpoints,
  outstandingEndpoints,
  partyEndpoints,
  paymentEndpoints,
  pickupEndpoints,
  reconciliationEndpoints,
  shipmentEndpoints,
  staffEndpoints,
].flat();
