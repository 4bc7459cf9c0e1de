import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';

import { sql } from 'kysely';

import { commandForTests, inStorage, seedFirm } from '../testing/processes';

const haulbook = commandForTests();

test('it says where the data is, which only its owner can read', async () => {
  const settings = haulbook.sqliteSettings();
  const server = await haulbook.serve(settings);
  const folder = settings.HAULBOOK_DATA;
  expect(server.output).toContain(path.join(folder, 'haulbook.sqlite'));
  const modeOf = name =>
    statSync(path.join(folder, name)).mode.toString(8).slice(-3);
  expect(modeOf('.')).toBe('700');
  expect(readdirSync(folder).map(modeOf)).toEqual(['600', '600', '600']);
});

test('on SIGTERM it answers the request in hand, and its data is there on the next start', async () => {
  const settings = await haulbook.newSettings();
  const firm = await seedFirm(settings);
  const server = await haulbook.serve(settings);

  const call = request(`${server.origin}/branches`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${firm.admin.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(call, 'continue');
  const stopping = server.stop('SIGTERM');
  const isListening = () =>
    fetch(`${server.origin}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (await isListening());
  call.end(JSON.stringify({ code: 'JAI', name: 'Jaipur', city: 'Jaipur' }));
  const [response] = await once(call, 'response');
  expect(response.resume().statusCode).toBe(201);
  expect(await stopping).toBe(0);

  const restarted = await haulbook.serve(settings);
  const { items } = await restarted.as(firm.admin).listBranches();
  expect(items.map(({ code }) => code)).toContain('JAI');
});

test('it refuses a database from a newer release', async () => {
  const settings = await haulbook.newSettings();
  await seedFirm(settings);
  await inStorage(settings, database =>
    database.write(null, db =>
      sql`insert into kysely_migration values ('9999-later', '2099-01-01')`.execute(
        db,
      ),
    ),
  );
  await expect(haulbook.serve(settings)).rejects.toThrow(
    'from a newer Haulbook',
  );
});

test('it names a port that is in use', async () => {
  const { port } = new URL(
    (await haulbook.serve(haulbook.sqliteSettings())).origin,
  );
  const second = await haulbook.run({
    ...haulbook.sqliteSettings(),
    PORT: port,
  });
  expect(second).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`Port ${port} is in use`),
  });
});

test.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://localhost/haulbook'],
  ['HAULBOOK_PUBLIC_URL', 'example.com'],
])('it names a bad %s', async (name, value) => {
  const result = await haulbook.run({
    ...haulbook.sqliteSettings(),
    [name]: value,
  });
  expect(result).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(name),
  });
});
