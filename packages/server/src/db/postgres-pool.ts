import type { PostgresPool, PostgresPoolClient } from 'kysely';
import { DatabaseError, Pool, type PoolConfig, TypeOverrides, types } from 'pg';

export class PostgresUnavailable extends Error {
  constructor(cause: NodeJS.ErrnoException) {
    super(`PostgreSQL is unavailable: ${cause.message || cause.code}`, {
      cause,
    });
  }
}

// Connection, resources such as disk, shutdown or timeout, and system errors.
const OUTAGE_CODES = /^(08|53|57|58|25P03)/;

const isAboutTheQuery = (error: Error) =>
  error instanceof DatabaseError && !OUTAGE_CODES.test(error.code ?? '');

// As SQLite gives them. A sum that may pass 2^53 is cast to text by its query.
const numbersAsNumbers = new TypeOverrides();
numbersAsNumbers.setTypeParser(types.builtins.INT8, Number);
numbersAsNumbers.setTypeParser(types.builtins.NUMERIC, Number);

/** A pool whose every failure to reach PostgreSQL is a `PostgresUnavailable`. */
export function createPool(url: string, settings?: PoolConfig): PostgresPool {
  const pool = new Pool({
    connectionString: url,
    application_name: 'haulbook',
    types: numbersAsNumbers,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    ...settings,
  });
  // A lost connection fails its next query and leaves the pool. Without these
  // listeners it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect().catch(error => {
        throw new PostgresUnavailable(error);
      });
      const query = (text: string, values: unknown[]) =>
        client.query(text, values).catch(error => {
          throw isAboutTheQuery(error) ? error : new PostgresUnavailable(error);
        });
      // Kysely's type also takes cursors, which nothing here uses.
      return {
        query,
        release: client.release,
      } as unknown as PostgresPoolClient;
    },
  };
}
