import { BILLING_SAMPLES } from './billing';
import { DIRECTORY_SAMPLES } from './directory';
import { OPERATIONS_SAMPLES } from './operations';

/**
 * For each route of an organisation, a function that prepares whatever the
 * route needs in a firm and gives a request that succeeds. Each request fills
 * every field that takes an id. The access test and the benchmark share them.
 */
export const SAMPLES = {
  ...DIRECTORY_SAMPLES,
  ...OPERATIONS_SAMPLES,
  ...BILLING_SAMPLES,
};
