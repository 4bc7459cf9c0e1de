import {
  type Api,
  conflict,
  invalid,
  Refusal,
  type RegistrationInput,
  type RouteRequest,
} from '@haulbook/data';

import { type Db, newId } from '../../db';
import type { Caller, ServerContext } from '../../http';
import { claimInvite } from '../staff';

import {
  type Attempt,
  checkFailures,
  forgiveFailures,
  recordFailure,
} from './failures';
import { hashPassword, isPassword } from './passwords';
import { endAccess } from './sessions';

export const findUser = (db: Db, email: string) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

/** A closed server still lets its very first user in, or nobody could invite. */
export const isOpenToAll = async (db: Db, { config }: ServerContext) =>
  config.isRegistrationOpen ||
  !(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());

export const registrationClosed = () =>
  new Refusal(
    403,
    'REGISTRATION_CLOSED',
    'Accounts on this server are by invitation. Ask your admin for an invite link',
  );

export async function registerUser(
  server: ServerContext,
  { name, email, password }: RegistrationInput,
  inviteSecret?: string,
) {
  const user = { id: newId(), name, email };
  const passwordHash = await hashPassword(password);
  await server.database.write(null, async db => {
    if (!inviteSecret && !(await isOpenToAll(db, server)))
      throw registrationClosed();
    if (await findUser(db, email)) {
      throw conflict(
        'EMAIL_TAKEN',
        'This email already has an account. Sign in instead',
      );
    }
    await db
      .insertInto('users')
      .values({ ...user, passwordHash, createdAt: server.now() })
      .execute();
    if (inviteSecret)
      await claimInvite(db, inviteSecret, user.id, server.now());
  });
  return user;
}

/** Runs `work` if the password is right. If not, counts the failure and gives undefined. */
export async function withPassword<Result>(
  { database, now }: ServerContext,
  attempt: Attempt & { password: string },
  work: (db: Db, userId: string) => Promise<Result>,
) {
  const readUser = async (db: Db) => {
    await checkFailures(db, now(), attempt);
    return findUser(db, attempt.email);
  };
  const checkedHash = (await database.read(readUser))?.passwordHash;
  const isRight = await isPassword(attempt.password, checkedHash);
  return database.write(null, async db => {
    // During the hash, other guesses may have failed or the password changed.
    const user = await readUser(db);
    if (!isRight || !user || user.passwordHash !== checkedHash) {
      await recordFailure(db, now(), attempt);
      return undefined;
    }
    await forgiveFailures(db, attempt.email, attempt.address);
    return work(db, user.id);
  });
}

export const savePassword = (db: Db, userId: string, passwordHash: string) =>
  db
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', userId)
    .returning('email')
    .executeTakeFirstOrThrow();

export async function changePassword(
  server: ServerContext,
  { body }: RouteRequest<Api['changePassword']>,
  { user, tokenHash }: Caller,
) {
  const passwordHash = await hashPassword(body.newPassword);
  const changed = await withPassword(
    server,
    { email: user.email, password: body.currentPassword, address: tokenHash },
    async db => {
      await endAccess(db, user.id, tokenHash);
      return savePassword(db, user.id, passwordHash);
    },
  );
  if (!changed)
    throw invalid('currentPassword', 'That isn’t your current password');
}
