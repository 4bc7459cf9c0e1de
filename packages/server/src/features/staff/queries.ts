import { sql } from 'kysely';

import {
  type Api,
  type Invite,
  inviteSchema,
  type ListQuery,
  type Member,
  notFound,
  type RouteRequest,
} from '@haulbook/data';

import {
  type Bit,
  type Db,
  hasEveryWord,
  mapPage,
  page,
  type Store,
  toBit,
} from '../../db';

const members = (db: Db) =>
  db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .innerJoin('orgs', 'orgs.key', 'members.org')
    .select([
      'members.id',
      'orgs.id as orgId',
      'userId',
      'users.name',
      'email',
      'role',
      'active',
      'invitedEmail',
    ]);

const membersOf = (store: Store) =>
  members(store.db).where('members.org', '=', store.org.key);

const toMember = (row: Omit<Member, 'active'> & { active: Bit }): Member => ({
  ...row,
  active: row.active === 1,
});

/** The user's one active membership, in whichever organisation. */
export async function findMembership(db: Db, userId: string) {
  const row = await members(db)
    .where('userId', '=', userId)
    .where('active', '=', 1)
    .executeTakeFirst();
  return row && toMember(row);
}

export async function getMember(store: Store, id: string) {
  const row = await membersOf(store)
    .where('members.id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound('Member');
  return toMember(row);
}

export async function listMembers(
  store: Store,
  { query }: RouteRequest<Api['listMembers']>,
) {
  const { role, active, q } = query;
  let rows = membersOf(store);
  if (role) rows = rows.where('role', '=', role);
  if (active !== undefined) rows = rows.where('active', '=', toBit(active));
  if (q)
    rows = rows.where(hasEveryWord(sql`lower(users.name) || ' ' || email`, q));
  return mapPage(
    await page(rows, { 'members.id': 'text' }, 'asc', query),
    toMember,
  );
}

/** The schema drops the columns that are the server's own. */
export const toInvite = (row: Invite) => inviteSchema.parse(row);

export const getInvite = async (store: Store, id: string) =>
  toInvite(await store.get('invites', id, 'Invite'));

export async function listInvites(store: Store, query: ListQuery) {
  const rows = store
    .from('invites')
    .selectAll()
    .where('expiresAt', '>', store.now)
    .where(hasEveryWord('email', query.q ?? ''));
  return mapPage(await page(rows, { id: 'text' }, 'desc', query), toInvite);
}
