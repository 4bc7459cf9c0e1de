import { branchEndpoints } from './branches/routes';
import { organisationEndpoints } from './organisations/routes';
import { outstandingEndpoints } from './outstanding/routes';
import { partyEndpoints } from './parties/routes';

export const ENDPOINTS = [
  branchEndpoints,
  organisationEndpoints,
  outstandingEndpoints,
  partyEndpoints,
].flat();
