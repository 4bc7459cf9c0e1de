import { existsSync } from 'node:fs';

import { sql } from 'kysely';

import type { Config } from '../config';
import type { Db } from '../db';
import { copyToPostgres } from '../db/copy';
import { describeStorage, using } from '../db/open';
import { openPostgres } from '../db/postgres';
import { openSqlite } from '../db/sqlite';
import { refuseIfInUse, sqliteFileIn } from '../db/sqlite-file';

import { backup, defaultBackupFile } from './backup';
import { showProgress } from './progress';

export function refuseToReplace(config: Config): never {
  throw new Error(
    `${describeStorage(config)} holds data already. Add --replace to set it aside in a backup and go on.`,
  );
}

const hasUsers = async (db: Db) =>
  Boolean(
    await db.selectFrom('users').select('id').limit(1).executeTakeFirst(),
  );

/** All or nothing: it commits only once every table's totals agree. */
export function loadIntoPostgres(
  file: string,
  config: Config & { databaseUrl: string },
  replace: boolean,
) {
  return using(openPostgres(config.databaseUrl), postgres =>
    postgres.write(null, async to => {
      // Holds off a running server's writes, which the backup would miss.
      await sql`lock table orgs in exclusive mode`.execute(to);
      if (await hasUsers(to)) {
        if (!replace) refuseToReplace(config);
        await backup(config, defaultBackupFile(config, 'before-restore'));
      }
      await using(openSqlite(file), sqlite =>
        sqlite.write(null, from =>
          copyToPostgres(from, to, {
            copying: showProgress('Copying to PostgreSQL'),
            indexing: showProgress('Indexing'),
          }),
        ),
      );
    }),
  );
}

export async function migrateToPostgres(config: Config, { replace = false }) {
  const { databaseUrl } = config;
  if (!databaseUrl)
    throw new Error('Set DATABASE_URL to the PostgreSQL database to fill.');
  const file = sqliteFileIn(config.dataFolder);
  if (!existsSync(file)) throw new Error(`There is no database at ${file}`);
  refuseIfInUse(file);
  await loadIntoPostgres(file, { ...config, databaseUrl }, replace);
  console.log(
    `Copied ${file} to ${describeStorage(config)}, and every table's totals agree.\n` +
      'Keep DATABASE_URL set from now on. The SQLite file is no longer used.',
  );
}
