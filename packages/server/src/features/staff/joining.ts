import {
  type Api,
  conflict,
  notFound,
  type Role,
  type RouteRequest,
} from '@haulbook/data';

import { type Db, newId, Store } from '../../db';
import { type Caller, type ServerContext, writeAuditEntry } from '../../http';

import { MEMBER } from './audit';
import { findMembership, getMember } from './queries';

/** True when the user is in no firm, and no other can take them before this write ends. */
export async function reserveUser(db: Db, userId: string) {
  // Two firms' writes hold different locks, so they meet on the user's own row.
  await db
    .updateTable('users')
    .set(eb => ({ name: eb.ref('name') }))
    .where('id', '=', userId)
    .execute();
  return !(await findMembership(db, userId));
}

/** Someone who comes back takes up their old membership. */
export async function addMember(
  store: Store,
  { userId, email, role }: { userId: string; email: string; role: Role },
) {
  if (!(await reserveUser(store.db, userId))) {
    throw conflict('ALREADY_A_MEMBER', 'You already belong to an organisation');
  }
  const terms = { role, active: 1, invitedEmail: email } as const;
  const former = await store
    .from('members')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  const id = former?.id ?? newId();
  if (former) await store.patch('members', former, terms);
  else
    await store.insert('members', {
      id,
      userId,
      createdAt: store.now,
      ...terms,
    });
  return getMember(store, id);
}

export async function acceptInvite(
  { database, now }: ServerContext,
  { body: { inviteId } }: RouteRequest<Api['acceptInvite']>,
  { user }: Caller,
) {
  const readInvite = (db: Db) =>
    db
      .selectFrom('invites')
      .selectAll()
      .where('claimedBy', '=', user.id)
      .where('id', '=', inviteId)
      .where('expiresAt', '>', now())
      .executeTakeFirstOrThrow(() => notFound('Invite'));

  const { org: key } = await database.read(readInvite);
  return database.write(key, async db => {
    // Read again under the firm's lock: it may have been revoked meanwhile.
    const { email, role } = await readInvite(db);
    const store = await Store.open(db, key, { ...user, role }, now());
    const after = await addMember(store, { userId: user.id, email, role });
    await store
      .deleteFrom('invites')
      .where('claimedBy', '=', user.id)
      .execute();
    await writeAuditEntry(store, 'acceptInvite', MEMBER, { after });
    return after;
  });
}
