import { type Migration, Migrator, sql } from 'kysely';

import type { Db } from './database';
import { MIGRATIONS } from './migrations';

const HISTORY = 'kysely_migration';

/** Refuses a database that a later release has changed. */
export async function schemaState(db: Db) {
  const tables = await db.introspection.getTables({
    withInternalKyselyTables: true,
  });
  if (!tables.some(({ name }) => name === HISTORY)) return 'empty';
  const { rows } = await sql<{ name: string }>`
    select name from ${sql.table(HISTORY)}`.execute(db);
  const unknown = rows.find(({ name }) => !(name in MIGRATIONS));
  if (unknown) {
    throw new Error(
      `This database is from a newer Haulbook (it has ${unknown.name}). ` +
        'Upgrade Haulbook, or restore a backup made by this version.',
    );
  }
  if (rows.length === 0) return 'empty';
  return rows.length < Object.keys(MIGRATIONS).length ? 'behind' : 'current';
}

/** For commands that may run beside a server, and so must not change its tables. */
export async function requireCurrentSchema(db: Db) {
  const state = await schemaState(db);
  if (state === 'empty')
    throw new Error('This database holds no Haulbook data.');
  if (state === 'behind') {
    throw new Error(
      'This database is from an older Haulbook. Run "haulbook serve" once to upgrade it.',
    );
  }
}

/** `adapt` fits the shared SQL to one database. */
export async function migrate(db: Db, adapt = (script: string) => script) {
  const toMigration = (script: string): Migration => ({
    async up(transaction) {
      for (const statement of adapt(script).split(';')) {
        if (statement.trim()) await sql.raw(statement).execute(transaction);
      }
    },
  });
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, script]) => [
      name,
      toMigration(script),
    ]),
  );
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) throw error;
}
