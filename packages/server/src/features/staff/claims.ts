import { type Instant, Refusal } from '@haulbook/data';

import type { Db } from '../../db';
import { digest } from '../../http';

const liveInvites = (db: Db, now: Instant) =>
  db
    .selectFrom('invites')
    .innerJoin('orgs', 'orgs.key', 'invites.org')
    .select(['invites.id', 'orgs.name as orgName', 'role'])
    .where('expiresAt', '>', now);

export const listPendingInvites = (db: Db, userId: string, now: Instant) =>
  liveInvites(db, now)
    .where('claimedBy', '=', userId)
    .orderBy('invites.id', 'desc')
    .execute();

export async function findUnclaimedInvite(
  db: Db,
  secret: string,
  now: Instant,
) {
  const invite = await liveInvites(db, now)
    .select('email')
    .where('secretHash', '=', digest(secret))
    .where('claimedBy', 'is', null)
    .executeTakeFirst();
  if (invite) return invite;
  throw new Refusal(
    410,
    'INVITE_GONE',
    'This invite has been used, revoked or has expired. If you used it yourself, just sign in. Otherwise ask your admin for a new one',
  );
}

/** Holding the link is the proof. It then serves this user and no other. */
export async function claimInvite(
  db: Db,
  secret: string,
  userId: string,
  now: Instant,
) {
  await findUnclaimedInvite(db, secret, now);
  await db
    .updateTable('invites')
    .set({ claimedBy: userId })
    .where('secretHash', '=', digest(secret))
    .execute();
}
