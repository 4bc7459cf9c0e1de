export { signInPages } from './pages';
export { createResetLink, issueResetLink, revokeResetLinksBy } from './resets';
export { endAccess } from './sessions';
export { registerUser } from './users';
