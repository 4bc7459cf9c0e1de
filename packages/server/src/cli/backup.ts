import path from 'node:path';

import type { Config } from '../config';
import { copyToSqlite } from '../db/copy';
import { openExisting, using } from '../db/open';
import { openSqlite } from '../db/sqlite';
import {
  backupFileBeside,
  snapshot,
  sqliteFileIn,
  writeDatabaseFile,
} from '../db/sqlite-file';

import { showProgress } from './progress';

export const defaultBackupFile = ({ dataFolder }: Config, label: string) =>
  backupFileBeside(sqliteFileIn(dataFolder), label);

/** A backup is a SQLite file whichever database it came from. */
export async function backup(
  config: Config,
  file = defaultBackupFile(config, 'haulbook'),
) {
  const onProgress = showProgress('Backing up');
  if (config.databaseUrl) {
    await using(openExisting(config), postgres =>
      writeDatabaseFile(file, partial =>
        using(openSqlite(partial, { checkForeignKeys: false }), sqlite =>
          postgres.read(from =>
            sqlite.write(null, to => copyToSqlite(from, to, onProgress)),
          ),
        ),
      ),
    );
  } else {
    await snapshot(sqliteFileIn(config.dataFolder), file, onProgress);
  }
  console.log(`Backed up to ${path.resolve(file)}`);
}
