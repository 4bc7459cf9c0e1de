import { commandForTests, seedFirm } from '../testing/processes';

const haulbook = commandForTests();

test('it prints a link that the running server honours', async () => {
  const settings = await haulbook.newSettings();
  const { email } = (await seedFirm(settings)).admin.user;
  const { origin } = await haulbook.serve(settings);
  const { stdout } = await haulbook.run(
    { ...settings, PORT: new URL(origin).port },
    'reset-password',
    email.toUpperCase(),
  );

  const [link] = /http\S+/.exec(stdout);
  const page = await fetch(link);
  expect(page.status).toBe(200);
  expect(await page.text()).toContain('type="password"');
  expect((await fetch(`${link}x`)).status).toBe(410);
});

test('it names an account that doesn’t exist', async () => {
  const settings = await haulbook.newSettings();
  await seedFirm(settings);
  expect(
    await haulbook.run(settings, 'reset-password', 'nobody@example.com'),
  ).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('nobody@example.com'),
  });
});
