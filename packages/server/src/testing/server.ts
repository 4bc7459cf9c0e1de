import { buildApp } from '../app';
import { readConfig } from '../config';
import { newId } from '../db';
import { digest, newSecret } from '../http';

import { clientFor } from './client';
import { openTestDatabase } from './database';

/** The real server, with a clock that stands still until a test moves it. */
export async function startTestServer({
  settings = {},
  database,
  ...options
} = {}) {
  database ??= await openTestDatabase();
  let now = '2027-01-06T06:00:00.000Z';
  const app = await buildApp({
    database,
    config: readConfig({
      HAULBOOK_PUBLIC_URL: 'http://localhost',
      HAULBOOK_RATE_LIMIT: '0',
      ...settings,
    }),
    now: () => now,
    logger: { level: 'error' },
    ...options,
  });

  return {
    app,
    database,
    setNow(instant) {
      now = new Date(instant).toISOString();
    },
    /** Skips the sign-in pages, whose password hash is slow on purpose. */
    async newUser(name = 'Front desk') {
      const [id, token] = [newId(), newSecret()];
      const user = { id, name, email: `${id}@example.com` };
      await database.write(null, async db => {
        await db
          .insertInto('users')
          .values({ ...user, passwordHash: '', createdAt: now })
          .execute();
        await db
          .insertInto('sessions')
          .values({
            tokenHash: digest(token),
            userId: id,
            createdAt: now,
            expiresAt: '2199-01-01T00:00:00.000Z',
          })
          .execute();
      });
      return Object.assign(clientFor(app, token), { user });
    },
    async close() {
      await app.close();
      await database.close();
    },
  };
}

/** One server for the tests of a file. Each test makes a firm of its own on it. */
export function serverForTests(options) {
  const server = {};
  beforeAll(async () => Object.assign(server, await startTestServer(options)));
  beforeEach(() => server.setNow('2027-01-06T06:00:00Z'));
  afterAll(() => server.close());
  return server;
}
