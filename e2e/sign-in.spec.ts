import {
  newAccount,
  newVisitor,
  PASSWORD,
} from '../packages/server/src/testing';

import {
  addressToMumbai,
  BOX,
  button,
  expect,
  fillIn,
  heading,
  input,
  register,
  row,
  tab,
  test,
} from './support';

async function joined(server, { admin }, account = newAccount()) {
  const invite = await admin.createInvite({
    body: { email: account.email, role: 'OPS' },
  });
  const client = await newVisitor(server).enter(invite.url, account);
  await client.acceptInvite({ body: { inviteId: invite.id } });
  return { account, client };
}

async function signInWith(page, { email, password }) {
  await input(page, 'Email').fill(email);
  await input(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

const EMPTY_STATES = {
  Operations: {
    Bookings: 'No bookings yet',
    Pickups: 'No pickups yet',
    Loading: 'No loading sheets yet',
    Manifests: 'No manifests yet',
    Shipments: 'No shipments yet',
  },
  Billing: {
    Invoices: 'No invoices yet',
    Payments: 'No payments yet',
    Outstanding: 'Nothing receivable',
    Reconciliation: 'Nothing to match',
  },
  Parties: { Customers: 'No customers yet', Vendors: 'No vendors yet' },
};

test('check 1: new organisation', async ({ page }) => {
  await page.goto('');
  await button(page, 'Create an account').click();
  await register(page, newAccount({ name: 'Head office' }));

  await expect(row(page, /^Currency/)).toContainText('INR');
  await input(page, 'Name').fill('Meridian Couriers');
  await input(page, 'Tax rate').fill('18');
  await input(page, 'Branch name').fill('Delhi');
  await input(page, 'City').fill('Delhi');
  await input(page, 'Code').fill('d');
  await button(page, 'Create').click();
  await expect(page.getByText('Use 3 to 6 letters or digits')).toBeVisible();
  await input(page, 'Code').fill('del');
  await button(page, 'Create').click();

  for (const tile of [
    /Today.s bookings/,
    /Pickups due/,
    /In transit/,
    /Invoices overdue/,
  ]) {
    await expect(button(page, tile)).toHaveAccessibleName(/: 0$/);
  }
  for (const tile of [/Receivable/, /Payable/]) {
    await expect(button(page, tile)).toContainText('₹0.00');
  }
  for (const [name, sections] of Object.entries(EMPTY_STATES)) {
    await tab(page, name).click();
    for (const [section, words] of Object.entries(sections)) {
      await tab(page, section).click();
      await expect(page.getByText(words)).toBeVisible();
    }
  }
});

test('signing in works under localhost too, and lasts until signing out', async ({
  page,
  server,
  firm,
}) => {
  const { account } = await joined(server, firm);
  await page.goto(`${server.url.replace('127.0.0.1', 'localhost')}/app/`);
  await button(page, 'Sign in').click();
  await signInWith(page, { ...account, password: 'not this one' });
  await expect(page.getByRole('alert')).toContainText('password is wrong');
  await signInWith(page, account);
  await tab(page, 'Settings').click();
  await page.reload();
  await row(page, /Sign out/).click();
  await expect(button(page, 'Create an account')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Create an account')).toBeVisible();
});

test('a server that hangs times out after 15 seconds, with Retry', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('');
  await page.route('**/health', () => {});
  const asked = page.waitForRequest('**/health');
  await button(page, 'Sign in').click();
  await asked;
  await page.clock.fastForward(15_000);
  await expect(page.getByRole('alert')).toContainText('didn’t answer');
  await page.unroute('**/health');
  await button(page, 'Retry').click();
  await expect(input(page, 'Password')).toBeVisible();
});

test('an invite leads from its link to a first booking', async ({
  page,
  browser,
  firm,
  signIn,
}) => {
  await signIn(firm.admin, 'staff');
  await row(page, /Invite staff/).click();
  await input(page, 'Email').fill('del.desk@example.com');
  await button(page, 'Invite').click();
  const url = await page.getByText('/auth/register?invite=').innerText();
  await button(page, 'Done').click();
  await expect(button(page, 'Revoke del.desk@example.com')).toBeVisible();

  const clerk = await browser.newPage();
  await clerk.goto(url);
  await expect(
    clerk.getByText('Meridian Couriers has invited you'),
  ).toBeVisible();
  await expect(input(clerk, 'Email')).toHaveValue('del.desk@example.com');
  await register(clerk, newAccount({ name: 'DEL desk' }));
  await clerk.getByRole('link', { name: 'Continue in this browser' }).click();
  await tab(clerk, 'Operations').click();
  await expect(tab(clerk, 'Billing')).toBeHidden();

  // The customer is new too, and is added without leaving the form.
  await button(clerk, 'New Booking').last().click();
  await button(clerk, /^Customer/).click();
  await clerk.getByPlaceholder('Name, phone or tax ID').fill('Kaveri Foods');
  await expect(clerk.getByText('No matches')).toBeVisible();
  await button(clerk, 'New Customer').click();
  await fillIn(clerk, {
    Phone: '098111 22333',
    Address: '7 Mill Lane',
    City: 'Delhi',
  });
  await button(clerk, 'Save').last().click();
  await expect(button(clerk, /^Customer/)).toContainText('Kaveri Foods');
  await addressToMumbai(clerk);
  await fillIn(clerk, { Weight: '2', ...BOX, Freight: '1000' });
  await button(clerk, 'Save').click();
  await expect(heading(clerk, 'DEL000001')).toBeVisible();
  await clerk.close();
});

test('a changed password signs the other devices out', async ({
  page,
  server,
  firm,
  signIn,
}) => {
  const { account, client } = await joined(server, firm);
  const other = await newVisitor(server).enter('/auth/login', account);
  await signIn(client, 'settings');
  await row(page, /Change password/).click();
  await input(page, 'Current password').fill('not this one');
  await input(page, 'New password').fill('battery staple');
  await input(page, 'Repeat it').fill('battery staple');
  await button(page, 'Save').click();
  await expect(page.getByText('isn’t your current password')).toBeVisible();
  await input(page, 'Current password').fill(PASSWORD);
  await button(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  expect((await other.raw.getMe()).status).toBe(401);
});

test('an admin’s reset link sets a password and signs in, over an ended session', async ({
  page,
  server,
  firm,
  signIn,
}) => {
  const { account, client } = await joined(server, firm);
  await signIn(firm.admin, 'staff');
  await row(page, account.name).click();
  await button(page, 'Make a password reset link').click();
  const url = await page.getByText('/auth/reset?token=').innerText();

  await signIn(client);
  await expect(tab(page, 'Settings')).toBeVisible();
  await page.goto(url);
  await input(page, 'New password').fill('battery staple');
  await button(page, 'Save password').click();
  const exchanged = page.waitForResponse('**/auth/session');
  await page.getByRole('link', { name: 'Continue in this browser' }).click();
  await exchanged;
  await tab(page, 'Settings').click();
  await expect(page.getByText(account.email)).toBeVisible();
  expect((await client.raw.getMe()).status).toBe(401);
});
