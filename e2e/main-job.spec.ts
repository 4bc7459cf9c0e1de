import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { newAccount } from '../packages/server/src/testing';
import { startServerProcess } from '../packages/server/src/testing/processes';

import { input, tab } from './support/controls';
import { atTheDock } from './support/dock';
import { button, field, heading, text } from './support/locators';

// What `npm start` runs, on a database file, where other tests run the source in memory.
const COMMAND = path.join(__dirname, '../packages/server/dist/haulbook.js');
const WAYBILLS = ['DEL000001', 'DEL000002'];

let settings, server;

test.beforeEach(async () => {
  settings = { HAULBOOK_DATA: mkdtempSync(path.join(tmpdir(), 'haulbook-')) };
  server = await startServerProcess(COMMAND, settings);
});

test.afterEach(async () => {
  await server.stop('SIGKILL');
  rmSync(settings.HAULBOOK_DATA, { recursive: true });
});

test('from registering to a balance of 770.00, and a restart', async ({
  page,
}) => {
  test.slow();
  const dock = atTheDock(page);
  const press = name => button(page, name).click();

  async function fillIn(values) {
    for (const [name, value] of Object.entries(values))
      await input(page, name).last().fill(value);
  }

  async function open(...tabs) {
    const [firstTab, back] = [tab(page, tabs[0]), button(page, /^Back/)];
    await expect(async () => {
      if (await back.isVisible()) await back.click({ timeout: 2000 });
      await expect(back).toBeHidden({ timeout: 500 });
      await expect(firstTab).toBeVisible({ timeout: 500 });
    }).toPass({ intervals: [0] });
    for (const name of tabs) await tab(page, name).click();
  }

  async function tilesShow(...figures) {
    await open('Dashboard');
    for (const figure of figures)
      await expect(button(page, figure)).toBeVisible();
  }

  await test.step('register, and create the organisation', async () => {
    const { name, email, password } = newAccount({ name: 'Head office' });
    await page.goto(server.origin);
    await press('Create an account');
    await fillIn({ Name: name, Email: email, Password: password });
    await press('Create account');
    await input(page, 'Tax rate').fill('18');
    await fillIn({
      Name: 'Meridian Couriers',
      'Branch name': 'Delhi',
      City: 'Delhi',
      Code: 'DEL',
    });
    await press(/^Create$/);
    await tilesShow('Today’s bookings: 0', 'Receivable: ₹0.00');
  });

  await test.step('add a second branch and a customer', async () => {
    await open('Settings');
    await press(/^Branches/);
    await press('New Branch');
    await fillIn({ Name: 'Mumbai', City: 'Mumbai', Code: 'BOM' });
    await press('Save');
    await expect(button(page, /Mumbai.*BOM/)).toBeVisible();
    await open('Parties');
    await press('New Customer');
    await fillIn({
      Name: 'Lotus Textiles',
      Phone: '098765 43210',
      Address: '12 Market Road',
      City: 'Delhi',
    });
    await press('Save');
    await expect(heading(page, 'Lotus Textiles')).toBeVisible();
  });

  await test.step('book two shipments', async () => {
    await open('Operations');
    await press('New Booking');
    await press(/^Customer/);
    await press(/^Lotus Textiles/);
    await press(/^Consignee/);
    await fillIn({
      Name: 'Marine Drapery',
      Phone: '098111 22333',
      Address: '4 Dock Road',
      City: 'Mumbai',
    });
    await press('Done');
    await page.getByLabel('From').selectOption({ label: 'DEL · Delhi' });
    for (const [name, value] of Object.entries({
      Weight: '2',
      Length: '50',
      Width: '40',
      Height: '30',
      Freight: '1,000',
    })) {
      await field(page, name).fill(value);
    }
    await press('Save');
    await expect(heading(page, WAYBILLS[0])).toBeVisible();
    await dock.fromMenu('Book again');
    await field(page, 'Freight').fill('500');
    await press('Save');
    await expect(heading(page, WAYBILLS[1])).toBeVisible();
  });

  await test.step('schedule and complete a pickup', async () => {
    await open('Operations', 'Pickups');
    await press('Schedule Pickup');
    await dock.field('Driver or vehicle').fill('Van 2');
    await press('Select all');
    await press('Save');
    await expect(dock.button('Completed')).toBeVisible();
    await tilesShow('Today’s bookings: 2', 'Pickups due: 1');
    await press('Pickups due');
    await press(/Lotus Textiles/);
    await dock.pressAndConfirm('Completed', 'Complete');
    await expect(dock.row('Picked up')).toHaveCount(2);
  });

  await test.step('load, dispatch and receive', async () => {
    await open('Operations', 'Loading');
    await press('New Loading Sheet');
    await page
      .getByRole('combobox', { name: 'To' })
      .selectOption({ label: 'BOM · Mumbai' });
    await dock.field('Vehicle number').fill('HR55 AB 4821');
    await press('Save');
    await dock.sees('0 of 2 loaded');
    await dock.scan(...WAYBILLS);
    await dock.pressAndConfirm('Finalise');
    await press('Create manifest');
    await press('Save');
    await dock.pressAndConfirm('Dispatch');
    await expect(dock.button('Receive')).toBeVisible();
    await tilesShow('Pickups due: 0', 'In transit: 2');

    await open('Operations', 'Manifests');
    await press(/^MF000001/);
    await dock.button('Receive').click();
    await dock.scan(...WAYBILLS);
    await dock.pressAndConfirm('Receive');
    await dock.sees('Freight carried');
  });

  await test.step('deliver', async () => {
    for (const waybill of WAYBILLS) {
      await open('Operations', 'Shipments');
      await press(waybill);
      await dock.button('Out for delivery').click();
      await press('Delivered…');
      await page.getByRole('textbox').last().fill('Stores desk');
      await dock.confirm('Mark delivered');
      await dock.sees('Stores desk');
    }
    await tilesShow('In transit: 0', '2 shipments not invoiced');
  });

  await test.step('issue an invoice, and open its PDF', async () => {
    await open('Billing');
    await press('New Invoice');
    await press(/^Lotus Textiles/);
    await press('Select all');
    await press('Save');
    await press('Issue…');
    await press(/^Issue$/);
    await expect(heading(page, 'INV-1')).toBeVisible();
    const download = page.waitForEvent('download');
    await press('Share PDF');
    const pdf = readFileSync(await (await download).path(), 'latin1');
    expect(pdf).toMatch(/^%PDF/);
    await tilesShow('Receivable: ₹1,770.00');
  });

  await test.step('record a receipt with auto-allocate', async () => {
    await open('Billing', 'Payments');
    await press('New Payment');
    await press(/^Customer/);
    await press(/^Lotus Textiles/);
    await field(page, /^Amount$/).fill('1000');
    await press('Auto-allocate');
    await expect(text(page, '₹770.00 left')).toBeVisible();
    await press('Save');
    await open('Billing', 'Outstanding');
    await expect(button(page, /Lotus Textiles.*₹770.00/)).toBeVisible();
    await tilesShow(
      'Receivable: ₹770.00',
      'Invoices overdue: 0',
      'Payable: ₹0.00',
    );
  });

  await test.step('the data and the session survive a restart', async () => {
    await server.stop();
    server = await startServerProcess(COMMAND, {
      ...settings,
      PORT: new URL(server.origin).port,
    });
    await page.reload();
    await press('Receivable');
    await press(/Lotus Textiles.*₹770.00/);
    await expect(button(page, /INV-1.*₹1,770.00/)).toBeVisible();
  });
});
