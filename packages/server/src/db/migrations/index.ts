import { firstTables } from './0001';

/** SQL that both databases accept. A released migration is never edited. */
export const MIGRATIONS: Record<string, string> = {
  '0001-first-tables': firstTables,
};
