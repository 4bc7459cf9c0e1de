import { openTestDatabase } from './database';
import { startTestServer } from './server';

/** A server for the tests of a file, whose `queries` counts those that writes run. */
export function countingServerForTests() {
  const server = { queries: 0 };
  const counter = {
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      server.queries += 1;
      return result;
    },
  };
  beforeAll(async () => {
    const database = await openTestDatabase();
    const write = (org, work) =>
      database.write(org, db => work(db.withPlugin(counter)));
    Object.assign(
      server,
      await startTestServer({ database: { ...database, write } }),
    );
  });
  afterAll(() => server.close());
  return server;
}
