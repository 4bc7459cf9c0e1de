import type Sqlite from 'better-sqlite3';

interface Job {
  work(): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

// Bounds how long the first write of a group waits for its answer.
const MOST_IN_A_GROUP = 64;

/**
 * Runs writes one at a time, each in a savepoint of its own. Those that arrive
 * together share one commit, and so one wait for the disk. None is answered
 * before that commit.
 */
export function groupCommits(connection: Sqlite.Database) {
  const waiting: Job[] = [];
  let isDraining = false;

  const command = (text: string) => {
    const statement = connection.prepare(text);
    return () => statement.run();
  };
  const begin = command('begin immediate');
  const commit = command('commit');
  const rollBack = command('rollback');
  const mark = command('savepoint job');
  const undo = command('rollback to job');
  const release = command('release job');

  async function attempt(job: Job) {
    mark();
    try {
      const result = await job.work();
      release();
      return () => job.resolve(result);
    } catch (error) {
      // After some errors, such as a full disk, SQLite has undone the whole group.
      if (!connection.inTransaction) throw error;
      undo();
      release();
      return () => job.reject(error);
    }
  }

  async function runGroup(group: Job[]) {
    try {
      begin();
      const answers = [];
      for (const job of group) answers.push(await attempt(job));
      commit();
      for (const answer of answers) answer();
    } catch (error) {
      for (const job of group) job.reject(error);
      if (connection.inTransaction) rollBack();
    }
  }

  async function drain() {
    await runGroup(waiting.splice(0, MOST_IN_A_GROUP));
    isDraining = waiting.length > 0;
    if (isDraining) setImmediate(drain);
  }

  return <Result>(work: () => Promise<Result>) =>
    new Promise<Result>((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      if (isDraining) return;
      isDraining = true;
      setImmediate(drain);
    });
}
