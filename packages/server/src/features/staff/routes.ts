import {
  inviteRoutes,
  joiningRoutes,
  memberRoutes,
  resetLinkRoutes,
} from '@haulbook/data';

import { implement } from '../../http';

import { INVITE, MEMBER } from './audit';
import { createInvite, revokeInvite } from './invites';
import { acceptInvite } from './joining';
import { createMemberResetLink, updateMember } from './members';
import { getInvite, getMember, listInvites, listMembers } from './queries';

export const staffEndpoints = [
  ...implement(
    memberRoutes,
    {
      listMembers,
      getMember: (store, { id }) => getMember(store, id),
      updateMember,
    },
    MEMBER,
  ),
  ...implement(
    resetLinkRoutes,
    { createResetLink: createMemberResetLink },
    MEMBER,
  ),
  ...implement(
    inviteRoutes,
    {
      listInvites: (store, { query }) => listInvites(store, query),
      getInvite: (store, { id }) => getInvite(store, id),
      createInvite,
      revokeInvite,
    },
    INVITE,
  ),
  ...implement(joiningRoutes, { acceptInvite }),
];
