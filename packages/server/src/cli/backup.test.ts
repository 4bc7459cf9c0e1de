import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { sqliteFileIn } from '../db/sqlite-file';
import { commandForTests, seedFirm } from '../testing/processes';
import { overview, trade } from '../testing/trade';

const haulbook = commandForTests();
const newFile = () => path.join(haulbook.newFolder(), 'backup.sqlite');
const succeeded = { code: 0 };
const refused = text => ({ code: 1, stderr: expect.stringContaining(text) });

async function backedUp(settings) {
  const firm = await seedFirm(settings, trade);
  const file = newFile();
  expect(await haulbook.run(settings, 'backup', file)).toMatchObject(succeeded);
  return { firm, file };
}

async function overviewOf(settings, firm) {
  const server = await haulbook.serve(settings);
  const seen = await overview(server.as(firm.admin));
  await server.stop();
  return seen;
}

test('a backup restores to the same records, and only its owner can read it', async () => {
  const [settings, target] = [
    await haulbook.newSettings(),
    await haulbook.newSettings(),
  ];
  const { firm, file } = await backedUp(settings);
  expect(statSync(file).mode.toString(8)).toMatch(/600$/);
  const bytes = readFileSync(file);
  expect(await haulbook.run(target, 'restore', file)).toMatchObject(succeeded);
  expect(await overviewOf(target, firm)).toEqual(
    await overviewOf(settings, firm),
  );
  expect(readFileSync(file).equals(bytes)).toBe(true);
});

test('a backup made while bookings arrive is whole, with all that came before it', async () => {
  const settings = await haulbook.newSettings();
  const firm = await seedFirm(settings);
  const admin = (await haulbook.serve(settings)).as(firm.admin);
  const book = () => admin.createShipment({ body: firm.booking() });
  const earlier = await book();

  let result;
  void haulbook.run(settings, 'backup').then(ended => (result = ended));
  while (!result) await Promise.all([book(), book()]);
  expect(result.stderr).toContain('Backing up: 100%');

  const target = haulbook.sqliteSettings();
  await haulbook.run(
    target,
    'restore',
    /Backed up to (.*)/.exec(result.stdout)[1],
  );
  expect(await haulbook.run(target, 'verify')).toMatchObject(succeeded);
  const restored = (await haulbook.serve(target)).as(firm.admin);
  expect(await restored.getShipment({ id: earlier.id })).toEqual(earlier);
});

test('backup overwrites no file, and makes no database where there is none', async () => {
  const settings = await haulbook.newSettings();
  const { file } = await backedUp(settings);
  expect(await haulbook.run(settings, 'backup', file)).toMatchObject(
    refused('exists already'),
  );

  const mistyped = haulbook.sqliteSettings();
  for (const command of ['backup', 'verify'])
    expect(await haulbook.run(mistyped, command)).toMatchObject(
      refused('There is no database'),
    );
  expect(existsSync(mistyped.HAULBOOK_DATA)).toBe(false);
});

test('restore replaces data only when asked, and keeps what it replaced', async () => {
  const source = await haulbook.newSettings();
  const { firm, file } = await backedUp(source);
  const target = await haulbook.newSettings();
  const other = await seedFirm(target, trade);
  const before = await overviewOf(target, other);

  expect(await haulbook.run(target, 'restore', file)).toMatchObject(
    refused('--replace'),
  );
  expect(await overviewOf(target, other)).toEqual(before);

  const { stdout } = await haulbook.run(target, 'restore', file, '--replace');
  expect(await overviewOf(target, firm)).toEqual(
    await overviewOf(source, firm),
  );
  await expect(overviewOf(target, other)).rejects.toThrow('401');

  const rescued = haulbook.sqliteSettings();
  await haulbook.run(
    rescued,
    'restore',
    /\S+before-restore\S+/.exec(stdout)[0],
  );
  expect(await overviewOf(rescued, other)).toEqual(before);
});

test('restore refuses a SQLite database in use, and replaces a damaged one', async () => {
  const settings = haulbook.sqliteSettings();
  const { firm, file } = await backedUp(settings);
  const server = await haulbook.serve(settings);
  const before = await overview(server.as(firm.admin));
  await server.as(firm.admin).createShipment({ body: firm.booking() });
  expect(
    await haulbook.run(settings, 'restore', file, '--replace'),
  ).toMatchObject(refused('Stop it first'));

  await server.stop('SIGKILL');
  writeFileSync(sqliteFileIn(settings.HAULBOOK_DATA), 'x'.repeat(9000));
  expect(
    await haulbook.run(settings, 'restore', file, '--replace'),
  ).toMatchObject(succeeded);
  expect(await overviewOf(settings, firm)).toEqual(before);
});

test('restore refuses what isn’t a whole backup, and leaves the data alone', async () => {
  const settings = await haulbook.newSettings();
  const { firm, file } = await backedUp(settings);
  const before = await overviewOf(settings, firm);
  const whole = readFileSync(file);
  const holed = Buffer.from(whole).fill(7, whole.length - 40_960);

  for (const content of [
    '',
    'Waybill,Freight\n'.repeat(99),
    whole.subarray(0, whole.length / 2),
    holed,
  ]) {
    const bad = newFile();
    writeFileSync(bad, content);
    expect(
      await haulbook.run(settings, 'restore', bad, '--replace'),
    ).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/backup|damaged/),
    });
  }
  expect(await overviewOf(settings, firm)).toEqual(before);
});
