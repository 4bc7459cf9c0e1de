import { expect, test } from './support';

const button = (page, name) => page.getByRole('button', { name }).last();
const field = (page, name) => page.getByRole('textbox', { name }).last();
const heading = (page, name) => page.getByRole('heading', { name }).last();

async function openNewBooking(page) {
  await page.getByRole('tab', { name: 'Operations' }).click();
  await button(page, 'New Booking').click();
}

async function fillIn(page, values) {
  for (const [name, text] of Object.entries(values)) {
    await field(page, name).fill(text);
  }
}

async function chooseParties(page) {
  await button(page, /^Customer/).click();
  await button(page, /^Lotus Textiles/).click();
  await button(page, /^Consignee/).click();
  await fillIn(page, {
    Name: 'Marine Drapery',
    Phone: '098765 43210',
    Address: '4 Dock Road',
    City: 'mumbai',
  });
  await button(page, 'Done').click();
  await page.getByLabel('From').selectOption({ label: 'DEL · Delhi' });
}

const BOX = { Length: '50', Width: '40', Height: '30' };

const booked = async firm => (await firm.admin.listShipments()).items;

test('check 2: chargeable weight', async ({ page, firm, signIn }) => {
  await signIn(await firm.addMember('OPS'));
  await openNewBooking(page);
  await chooseParties(page);
  await fillIn(page, { Weight: '2', ...BOX, Freight: '1000' });
  await expect(page.getByText('12 kg', { exact: true })).toBeVisible();
  await button(page, 'Save').click();

  await expect(heading(page, 'DEL000001')).toBeVisible();
  await expect(
    page.getByText('Delhi → Mumbai · 1 piece · 12 kg'),
  ).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Label').click();
  expect((await download).suggestedFilename()).toBe('DEL000001.pdf');

  await button(page, 'Back').click();
  await expect(button(page, /^DEL000001/)).toContainText('Booked');
  expect(await booked(firm)).toMatchObject([
    {
      status: 'BOOKED',
      chargeableWeightKg: '12',
      consignor: { name: 'Lotus Textiles' },
    },
  ]);
});

test('mistakes show beside their fields, and nothing is saved', async ({
  page,
  firm,
  signIn,
}) => {
  await signIn(firm.admin);
  await openNewBooking(page);
  await button(page, /^Consignee/).click();
  await fillIn(page, { Phone: '12345678' });
  await button(page, 'Done').click();
  await expect(page.getByText('Not a valid phone number')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();

  await chooseParties(page);
  await fillIn(page, { Weight: '0', ...BOX, Height: '2001' });
  await button(page, 'Save').click();
  await expect(page.getByText('kg each: Must be above zero')).toBeVisible();
  await expect(
    page.getByText('H cm: Enter a whole number from 1 to 2000'),
  ).toBeVisible();
  await expect(page.getByRole('group', { name: 'Charges' })).toContainText(
    'Required',
  );

  await fillIn(page, { Pieces: '2', Weight: '25001', ...BOX, Freight: '5' });
  await button(page, 'Save').click();
  await expect(page.getByText('can’t weigh more than 50000 kg')).toBeVisible();
  expect(await booked(firm)).toEqual([]);
});

test('a comma keypad, and lines added and removed', async ({
  page,
  firm,
  signIn,
}) => {
  await signIn(firm.admin);
  await openNewBooking(page);
  await chooseParties(page);
  await fillIn(page, { Weight: '2,5', ...BOX });
  for (const Weight of ['99', '0,25']) {
    await button(page, 'Add line').click();
    await fillIn(page, { Weight, ...BOX });
  }
  await button(page, 'Remove line 2').click();
  await fillIn(page, { Freight: '12,50', 'Declared value': '1,23,456.50' });
  await button(page, 'Save').click();
  await expect(heading(page, 'DEL000001')).toBeVisible();
  expect(await booked(firm)).toMatchObject([
    { actualWeightKg: '2.75', freight: '12.50', declaredValue: '123456.50' },
  ]);
});

test('a repeat booking takes six taps, the weight and the freight', async ({
  page,
  firm,
  signIn,
}) => {
  const first = await firm.book({ serviceType: 'EXPRESS' });
  await signIn(await firm.addMember('OPS'));
  await page.getByRole('tab', { name: 'Operations' }).click();

  await button(page, 'New Booking').click();
  await button(page, /^Customer/).click();
  await button(page, /^Lotus Textiles/).click();
  await button(page, 'Recent').click();
  await button(page, /^Marine Drapery/).click();
  await fillIn(page, { Weight: '15', Freight: '1200' });
  await button(page, 'Save').click();

  await expect(heading(page, 'DEL000002')).toBeVisible();
  expect((await booked(firm))[0]).toMatchObject({
    consignee: first.consignee,
    destCode: 'BOM',
    serviceType: 'EXPRESS',
    paymentMode: 'CREDIT',
    packages: [{ ...first.packages[0], weightKg: '15' }],
    freight: '1200.00',
  });

  await button(page, 'Back').click();
  await button(page, 'New Booking').click();
  await expect(page.getByLabel('From')).toHaveValue(firm.DEL.id);
});

test('an edit leaves alone what someone else changed meanwhile', async ({
  page,
  firm,
  signIn,
}) => {
  const { id } = await firm.book();
  await signIn(await firm.addMember('OPS'), `shipments/${id}`);
  await button(page, 'More').click();
  await page.getByText('Edit', { exact: true }).click();
  await fillIn(page, { Pieces: '2' });
  await firm.admin.updateShipment({ id, body: { freight: '1750' } });
  await button(page, 'Save').click();
  await expect(page.getByText('2 pieces · 24 kg')).toBeVisible();
  await expect(page.getByText('₹1,750.00')).toBeVisible();
});

test('a queued booking can be moved on, and mended once refused', async ({
  page,
  context,
  firm,
  signIn,
}) => {
  const { id } = await firm.book();
  const other = await firm.addParty('CUSTOMER', 'Kaveri Foods');
  await signIn(await firm.addMember('OPS'), `shipments/${id}`);
  await expect(heading(page, 'DEL000001')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await button(page, 'More').click();
  await page.getByText('Book again').click();
  await button(page, 'Save').click();
  await expect(heading(page, 'Pending')).toBeVisible();
  await button(page, 'Received at counter').click();
  await expect(button(page, /^Picked up/)).toContainText('Waiting');

  await firm.admin.updateParty({
    id: firm.customer.id,
    body: { active: false },
  });
  await context.setOffline(false);
  await expect(page.getByText('Lotus Textiles is deactivated')).toBeVisible();
  await button(page, 'Edit').click();
  await button(page, /^Customer/).click();
  await button(page, /^Kaveri Foods/).click();
  await button(page, 'Save').click();

  await expect(heading(page, 'DEL000002')).toBeVisible();
  await expect
    .poll(async () => (await booked(firm))[0])
    .toMatchObject({ customerId: other.id, status: 'PICKED_UP' });
});
