import { newFirm, serverForTests } from '../../testing';

const server = serverForTests();

test('a record’s history names who changed what, newest first, page by page', async () => {
  const { admin, org } = await newFirm(server);
  await admin.updateOrganisation({ id: org.id, body: { taxRatePct: '12' } });
  const query = { recordId: org.id, limit: 1 };
  const first = await admin.listAuditEntries({ query });
  expect(first.items).toMatchObject([
    {
      action: 'updateOrganisation',
      userName: 'Head office',
      label: org.name,
      changes: [{ field: 'taxRatePct', from: '18', to: '12' }],
    },
  ]);
  expect(
    await admin.listAuditEntries({
      query: { ...query, cursor: first.nextCursor },
    }),
  ).toMatchObject({
    items: [{ action: 'createOrganisation' }],
    nextCursor: null,
  });
});

test('the trail holds no secret link, and nothing of another firm', async () => {
  const [{ admin, addMember }, other] = [
    await newFirm(server),
    await newFirm(server),
  ];
  await admin.createInvite({
    body: { email: 'desk@example.com', role: 'OPS' },
  });
  await admin.createResetLink({ id: (await addMember('OPS')).memberId });
  const trail = JSON.stringify(await admin.listAuditEntries());
  expect(trail).toMatch(/createResetLink.*createInvite/);
  expect(trail).not.toContain('/auth/');
  expect(trail).not.toContain(other.org.id);
});
