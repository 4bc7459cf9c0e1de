import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

import { openPostgres } from '../db/postgres';
import { IN_MEMORY, openSqlite } from '../db/sqlite';

/** Set by `npm run test:postgres`, to a server that is deleted afterwards. */
export const POSTGRES_SERVER = process.env.TEST_DATABASE_URL;

export async function queryPostgres(url, text) {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** The URL of a new, empty database. */
export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryPostgres(POSTGRES_SERVER, `create database ${name}`);
  return new URL(name, POSTGRES_SERVER).href;
}

export const openTestDatabase = async () =>
  POSTGRES_SERVER
    ? openPostgres(await createPostgresDatabase())
    : openSqlite(IN_MEMORY);
