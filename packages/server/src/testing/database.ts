import { IN_MEMORY, openSqlite } from '../db/sqlite';

export const openTestDatabase = () => openSqlite(IN_MEMORY);
