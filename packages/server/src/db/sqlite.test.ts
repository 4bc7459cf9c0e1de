import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';

import { newFirm, startTestServer } from '../testing';

import { MIGRATIONS } from './migrations';
import { openSqlite } from './sqlite';

let folder, file;
beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'haulbook-test-'));
  file = path.join(folder, 'haulbook.sqlite');
});
afterEach(() => {
  delete MIGRATIONS['9999-next'];
  rmSync(folder, { recursive: true });
});

function tablesIn(name) {
  const connection = new Sqlite(name);
  const tables = connection
    .prepare('select name from sqlite_master')
    .pluck()
    .all();
  connection.close();
  return tables;
}

test('a commit waits for the disk', async () => {
  const database = await openSqlite(file);
  const { rows } = await database.write(null, db =>
    sql`select synchronous from pragma_synchronous`.execute(db),
  );
  await database.close();
  const FULL = 2;
  expect(rows).toEqual([{ synchronous: FULL }]);
});

test('a full disk gives 503, reads go on, and writes resume once there is room', async () => {
  const database = await openSqlite(file);
  const server = await startTestServer({ database, logger: false });
  const firm = await newFirm(server);
  // SQLite reports this limit exactly as it does a full disk.
  const allowPages = count =>
    database.write(null, db =>
      sql.raw(`pragma max_page_count = ${count}`).execute(db),
    );
  const book = () => firm.admin.raw.createShipment({ body: firm.booking() });

  await allowPages(1);
  const answers = [];
  for (let round = 0; round < 10; round++)
    answers.push(...(await Promise.all([book(), book(), book()])));
  const booked = answers.filter(({ status }) => status === 201);
  const failed = answers.filter(({ status }) => status !== 201);
  expect(
    new Set(failed.map(({ body }) => `${body.status} ${body.code}`)),
  ).toEqual(new Set(['503 STORAGE_UNAVAILABLE']));
  expect((await firm.admin.listShipments()).items).toHaveLength(booked.length);

  await allowPages(1_000_000);
  expect(Number((await book()).body.waybill.slice(3))).toBe(booked.length + 1);
  await server.close();
});

test('an upgrade first backs the database up as it was', async () => {
  await (await openSqlite(file)).close();
  await (await openSqlite(file)).close();
  expect(readdirSync(folder)).toEqual(['haulbook.sqlite']);

  MIGRATIONS['9999-next'] = 'create table depots (id text primary key)';
  await expect(openSqlite(file, { upgrade: false })).rejects.toThrow(
    'older Haulbook',
  );
  await (await openSqlite(file)).close();
  const backups = readdirSync(path.join(folder, 'backups'));
  expect(backups).toEqual([expect.stringMatching(/^before-upgrade-/)]);
  const backedUp = tablesIn(path.join(folder, 'backups', backups[0]));
  expect(backedUp).toContain('shipments');
  expect(backedUp).not.toContain('depots');
  expect(tablesIn(file)).toContain('depots');
});

test('an upgrade that fails changes nothing', async () => {
  await (await openSqlite(file)).close();
  MIGRATIONS['9999-next'] =
    'create table depots (id text); drop table nothing_here';
  await expect(openSqlite(file)).rejects.toMatchObject({
    code: 'SQLITE_ERROR',
  });
  expect(tablesIn(file)).not.toContain('depots');
});
