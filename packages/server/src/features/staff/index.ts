export { claimInvite, findUnclaimedInvite, listPendingInvites } from './claims';
export { addMember } from './joining';
export { findMembership } from './queries';
