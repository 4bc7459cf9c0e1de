import {
  type Api,
  conflict,
  type Member,
  type RouteRequest,
} from '@haulbook/data';

import { type Store, toBit } from '../../db';
import type { ServerContext } from '../../http';
import { endAccess, issueResetLink, revokeResetLinksBy } from '../auth';

import { reserveUser } from './joining';
import { getMember } from './queries';

const isAdmin = ({ role, active }: Member) => active && role === 'ADMIN';

/** What an admin handed out must not outlive their own right to hand it out. */
async function standDown(store: Store, { id, userId }: Member) {
  const otherAdmin = await store
    .from('members')
    .select('id')
    .where('role', '=', 'ADMIN')
    .where('active', '=', 1)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (!otherAdmin) {
    throw conflict(
      'LAST_ADMIN',
      'An organisation needs an admin. Make someone else one first',
    );
  }
  await store.deleteFrom('invites').where('createdBy', '=', userId).execute();
  await revokeResetLinksBy(store.db, userId);
}

async function remove(store: Store, { userId, email }: Member) {
  await endAccess(store.db, userId);
  await store
    .deleteFrom('invites')
    .where(eb => eb('claimedBy', '=', userId).or('email', '=', email))
    .execute();
}

export async function updateMember(
  store: Store,
  { id, body }: RouteRequest<Api['updateMember']>,
) {
  const before = await getMember(store, id);
  const after = { ...before, ...body };
  if (isAdmin(before) && !isAdmin(after)) await standDown(store, before);
  if (before.active && !after.active) await remove(store, before);
  if (
    after.active &&
    !before.active &&
    !(await reserveUser(store.db, before.userId))
  ) {
    throw conflict(
      'ALREADY_A_MEMBER',
      `${before.name} has joined another organisation`,
    );
  }
  await store
    .update('members')
    .set({ role: after.role, active: toBit(after.active) })
    .where('id', '=', id)
    .execute();
  return after;
}

/** The link opens the whole account, so the account must be this firm's alone. */
export async function createMemberResetLink(
  store: Store,
  { id }: { id: string },
  server: ServerContext,
) {
  const member = await getMember(store, id);
  if (!member.active) {
    throw conflict(
      'MEMBER_REMOVED',
      `${member.name} is no longer on the staff`,
    );
  }
  const elsewhere = await store.db
    .selectFrom('members')
    .select('id')
    .where('userId', '=', member.userId)
    .where('org', '!=', store.org.key)
    .executeTakeFirst();
  if (elsewhere) {
    throw conflict(
      'ACCOUNT_SHARED',
      `${member.name} has also worked for another organisation here, so only whoever runs the server can reset their password`,
    );
  }
  const url = await issueResetLink(
    store.db,
    server,
    member.userId,
    store.user.id,
  );
  return { ...member, url };
}
