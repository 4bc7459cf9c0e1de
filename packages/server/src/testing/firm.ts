import { newId } from '../db';

export const ORGANISATION = {
  name: 'Meridian Couriers',
  currency: 'INR',
  taxRatePct: '18',
  invoicePrefix: 'INV-',
  country: 'IN',
  timeZone: 'Asia/Kolkata',
  branch: { code: 'DEL', name: 'Delhi', city: 'Delhi' },
};

const contact = (name, city) => ({
  name,
  phone: '098765 43210',
  address: '12 Market Road',
  city,
});

const addParty = (admin, kind, name, more) =>
  admin.createParty({ body: { kind, ...contact(name, 'Delhi'), ...more } });

/** An organisation with an admin, three branches, a customer and a vendor. */
export async function newFirm(server, settings = {}) {
  const admin = await server.newUser('Head office');
  const org = await admin.createOrganisation({
    body: { ...ORGANISATION, ...settings },
  });
  const addBranch = (code, city) =>
    admin.createBranch({ body: { code, name: city, city } });

  const [DEL] = (await admin.listBranches()).items;
  const BOM = await addBranch('BOM', 'Mumbai');
  const MAA = await addBranch('MAA', 'Chennai');
  const customer = await addParty(admin, 'CUSTOMER', 'Lotus Textiles');
  const vendor = await addParty(admin, 'VENDOR', 'Northline Carriers');
  return firmOn(server, admin, { org, DEL, BOM, MAA, customer, vendor });
}

/** Adds the helpers to a firm's records. */
export function firmOn(server, admin, records) {
  const { org, DEL, BOM, customer } = records;
  const booking = changes => ({
    customerId: customer.id,
    consignor: contact('Lotus Textiles', 'Delhi'),
    consignee: contact('Marine Drapery', 'Mumbai'),
    originBranchId: DEL.id,
    destBranchId: BOM.id,
    serviceType: 'STANDARD',
    paymentMode: 'CREDIT',
    declaredValue: '0',
    freight: '1000',
    packages: [
      {
        count: 1,
        weightKg: '2',
        lengthCm: 50,
        widthCm: 40,
        heightCm: 30,
        description: 'Cotton samples',
      },
    ],
    ...changes,
  });

  async function addMember(role, name = `${role} desk`) {
    const client = await server.newUser(name);
    const memberId = newId();
    await server.database.write(null, async db => {
      const { key } = await db
        .selectFrom('orgs')
        .select('key')
        .where('id', '=', org.id)
        .executeTakeFirstOrThrow();
      await db
        .insertInto('members')
        .values({
          org: key,
          id: memberId,
          userId: client.user.id,
          role,
          active: 1,
          invitedEmail: client.user.email,
          createdAt: '2027-01-01T00:00:00.000Z',
        })
        .execute();
    });
    return Object.assign(client, { memberId });
  }

  return {
    ...records,
    admin,
    addParty: (...details) => addParty(admin, ...details),
    addMember,
    booking,
    book: changes => admin.createShipment({ body: booking(changes) }),
  };
}
