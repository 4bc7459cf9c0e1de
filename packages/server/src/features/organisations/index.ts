export { toOrganisation } from './queries';
