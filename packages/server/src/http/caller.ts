import {
  can,
  forbidden,
  Refusal,
  type Role,
  type Route,
  unauthorised,
} from '@haulbook/data';

import { runRecurring } from '../db';

import type { ServerContext } from './context';
import { digest } from './secrets';

export interface Caller {
  tokenHash: string;
  user: { id: string; name: string; email: string };
  membership?: { org: number; role: Role; country: string };
}

declare module 'fastify' {
  interface FastifyRequest {
    caller?: Caller;
  }
}

/** Read afresh on each request, so a removal or a new role holds at once. */
async function findCaller(
  { database, now }: ServerContext,
  token: string,
): Promise<Caller | undefined> {
  const tokenHash = digest(token);
  const [found] = await database.read(db =>
    runRecurring(db, 'find caller', { tokenHash, now: now() }, session =>
      db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .leftJoin('members', join =>
          join
            .onRef('members.userId', '=', 'users.id')
            .on(eb => eb('members.active', '=', eb.lit(1))),
        )
        .leftJoin('orgs', 'orgs.key', 'members.org')
        .select(['users.id', 'users.name', 'email', 'org', 'role', 'country'])
        .where('tokenHash', '=', session.tokenHash)
        .where('expiresAt', '>', session.now),
    ),
  );
  if (!found) return undefined;
  const { org, role, country, ...user } = found;
  const membership =
    org && role && country ? { org, role, country } : undefined;
  return { tokenHash, user, membership };
}

/** Checks the session and then the role, before the body is even read. */
export async function admit(
  server: ServerContext,
  { permission }: Route,
  authorization = '',
) {
  if (permission === 'public') return undefined;
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  const caller = token && (await findCaller(server, token));
  if (!caller) throw unauthorised();
  if (permission === 'signedIn') return caller;
  if (!caller.membership) {
    throw new Refusal(
      403,
      'NO_ORGANISATION',
      'Create or join an organisation first',
    );
  }
  if (!can(caller.membership.role, permission)) throw forbidden();
  return caller;
}
