import fs from 'node:fs';
import path from 'node:path';

import type { Config } from '../config';
import { describeStorage } from '../db/open';
import { checkBackup } from '../db/sqlite';
import { refuseIfInUse, snapshot, sqliteFileIn } from '../db/sqlite-file';

import { defaultBackupFile } from './backup';
import { showProgress } from './progress';
import { loadIntoPostgres, refuseToReplace } from './to-postgres';

/** Moved rather than copied, so that it works on a damaged database too. */
function setAside(file: string, aside: string) {
  fs.mkdirSync(path.dirname(aside), { recursive: true, mode: 0o700 });
  // A log left behind would be replayed into the restored database.
  for (const suffix of ['', '-wal', '-shm']) {
    if (fs.existsSync(file + suffix))
      fs.renameSync(file + suffix, aside + suffix);
  }
  console.log(`The data it replaces is kept in ${aside}`);
}

export async function restore(
  config: Config,
  file: string,
  { replace = false },
) {
  await checkBackup(file);
  const { databaseUrl, dataFolder } = config;
  const live = sqliteFileIn(dataFolder);
  const hasSqliteData = () =>
    !databaseUrl && [live, `${live}-wal`].some(name => fs.existsSync(name));
  if (hasSqliteData()) {
    if (!replace) refuseToReplace(config);
    refuseIfInUse(live);
  }

  // Work on a copy, so that the backup is never changed and a failure costs nothing.
  fs.mkdirSync(dataFolder, { recursive: true, mode: 0o700 });
  const staging = fs.mkdtempSync(path.join(dataFolder, 'restoring-'));
  try {
    const staged = sqliteFileIn(staging);
    await snapshot(file, staged, showProgress('Reading the backup'));
    if (databaseUrl) {
      await loadIntoPostgres(staged, { ...config, databaseUrl }, replace);
    } else {
      if (hasSqliteData())
        setAside(live, defaultBackupFile(config, 'before-restore'));
      fs.renameSync(staged, live);
    }
  } finally {
    fs.rmSync(staging, { recursive: true, force: true });
  }
  console.log(`Restored ${file} to ${describeStorage(config)}`);
}
