import { branchEndpoints } from './branches/routes';
import { organisationEndpoints } from './organisations/routes';
import { outstandingEndpoints } from './outstanding/routes';
import { partyEndpoints } from './parties/routes';
import { shipmentEndpoints } from './shipments/routes';

export const ENDPOINTS = [
  branchEndpoints,
  organisationEndpoints,
  outstandingEndpoints,
  partyEndpoints,
  shipmentEndpoints,
].flat();
