export { loadBranches } from './queries';
export { createBranch } from './service';
