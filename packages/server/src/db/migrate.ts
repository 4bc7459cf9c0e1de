import { type Migration, Migrator, sql } from 'kysely';

import type { Db } from './database';
import { MIGRATIONS } from './migrations';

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
