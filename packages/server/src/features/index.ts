import { branchEndpoints } from './branches/routes';
import { organisationEndpoints } from './organisations/routes';
import { partyEndpoints } from './parties/routes';

export const ENDPOINTS = [
  branchEndpoints,
  organisationEndpoints,
  partyEndpoints,
].flat();
