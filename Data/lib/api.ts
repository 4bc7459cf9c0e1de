import { branchRoutes } from './branches';
import { foundingRoutes } from './organisations';
import { partyRoutes } from './parties';

/** Every call of the API, by name. */
export const API = {
  ...branchRoutes,
  ...foundingRoutes,
  ...partyRoutes,
};

export type Api = typeof API;
export type RouteName = keyof Api;
