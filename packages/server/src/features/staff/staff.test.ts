import {
  newAccount,
  newFirm,
  newVisitor,
  ORGANISATION,
  serverForTests,
} from '../../testing';

const server = serverForTests();
const statuses = answers => answers.map(one => one.status).sort();

async function invited(role = 'OPS', account = newAccount()) {
  const firm = await newFirm(server);
  const invite = await firm.admin.createInvite({
    body: { email: account.email, role },
  });
  const accept = client =>
    client.raw.acceptInvite({ body: { inviteId: invite.id } });
  return { ...firm, account, invite, accept };
}

const signInThrough = ({ url }, account) =>
  newVisitor(server).enter(url.replace('register', 'login'), account);

describe('an invite', () => {
  test('is pending for whoever goes through its link, and then makes a member', async () => {
    const { admin, org, account, invite, accept } = await invited();
    const clerk = await newVisitor(server).enter(invite.url, account);
    expect((await clerk.getMe()).pendingInvites).toEqual([
      { id: invite.id, orgName: org.name, role: 'OPS' },
    ]);
    expect((await newVisitor(server).open(invite.url)).status).toBe(410);

    const { body: member } = await accept(clerk);
    expect(member).toMatchObject({
      orgId: org.id,
      role: 'OPS',
      active: true,
      invitedEmail: account.email,
    });
    expect(await clerk.getMe()).toMatchObject({
      org,
      role: 'OPS',
      pendingInvites: [],
    });
    expect((await admin.listInvites()).items).toEqual([]);
    expect(
      (await admin.listAuditEntries({ query: { recordId: member.id } })).items,
    ).toMatchObject([{ action: 'acceptInvite', userName: account.name }]);
  });

  test('isn’t had by its email address alone', async () => {
    const { account, invite, accept } = await invited();
    const user = await newVisitor(server).enter('/auth/register', account);
    expect((await user.getMe()).pendingInvites).toEqual([]);
    expect((await accept(user)).status).toBe(404);
    await signInThrough(invite, account);
    expect((await accept(user)).status).toBe(200);
  });

  test('opened cold signs the app in without the password again, once', async () => {
    const { account, invite, accept } = await invited();
    const visitor = newVisitor(server);
    const { text } = await visitor.fill(invite.url, account, {});
    expect(text).toContain(
      'href="haulbook://auth?server=http%3A%2F%2Flocalhost"',
    );
    const confirm = await visitor.open('/auth/resume');
    expect(confirm.text).toContain('Continue as Front desk');
    const clerk = await visitor.exchange(await visitor.submit(confirm, {}));
    expect((await accept(clerk)).status).toBe(200);
    expect((await visitor.open('/auth/resume')).headers.location).toMatch(
      /^\/auth\/login\?/,
    );
  });

  test('serves one of two who race for it', async () => {
    const { invite } = await invited();
    const visitors = [newVisitor(server), newVisitor(server)];
    const pages = await Promise.all(visitors.map(one => one.open(invite.url)));
    const answers = await Promise.all(
      visitors.map((one, index) => one.submit(pages[index], newAccount())),
    );
    expect(statuses(answers)).toEqual([303, 410]);
  });

  test.each([
    ['revoked', ({ admin, invite }) => admin.revokeInvite({ id: invite.id })],
    [
      'replaced',
      ({ admin, invite: { email } }) =>
        admin.createInvite({ body: { email, role: 'VIEWER' } }),
    ],
    ['a week old', () => server.setNow('2027-01-13T06:00:00Z')],
    [
      'made by a removed admin',
      async ({ admin, addMember }) => {
        const { membership } = await admin.getMe();
        await (
          await addMember('ADMIN')
        ).updateMember({ id: membership.id, body: { active: false } });
      },
    ],
  ])('is dead once %s', async (_name, end) => {
    const [unopened, claimed] = [await invited(), await invited()];
    const user = await newVisitor(server).enter(
      claimed.invite.url,
      claimed.account,
    );
    await end(unopened);
    await end(claimed);
    expect((await newVisitor(server).open(unopened.invite.url)).status).toBe(
      410,
    );
    expect((await user.getMe()).pendingInvites).toEqual([]);
    expect((await claimed.accept(user)).status).toBe(404);
  });

  test('isn’t made for someone on the staff', async () => {
    const { admin } = await newFirm(server);
    const answer = await admin.raw.createInvite({
      body: { email: admin.user.email, role: 'OPS' },
    });
    expect(answer.body.code).toBe('ALREADY_A_MEMBER');
  });
});

test('a user who joins two firms and founds one at once ends up in one', async () => {
  const first = await invited();
  const second = await invited('OPS', first.account);
  const user = await newVisitor(server).enter(first.invite.url, first.account);
  await signInThrough(second.invite, first.account);
  const answers = await Promise.all([
    first.accept(user),
    second.accept(user),
    user.raw.createOrganisation({ body: ORGANISATION }),
  ]);
  expect(statuses(answers).slice(1)).toEqual([409, 409]);
});

test('a new role holds from the next call', async () => {
  const { admin, addMember } = await newFirm(server);
  const clerk = await addMember('OPS');
  expect((await clerk.raw.listMembers()).status).toBe(403);
  await admin.updateMember({ id: clerk.memberId, body: { role: 'ADMIN' } });
  expect(
    (await clerk.listMembers({ query: { q: 'ops' } })).items,
  ).toMatchObject([{ name: 'OPS desk', role: 'ADMIN' }]);
});

test('a removed member is signed out, and can come back or go elsewhere', async () => {
  const { admin, account, invite, accept } = await invited();
  const clerk = await newVisitor(server).enter(invite.url, account);
  const { id } = (await accept(clerk)).body;
  const setActive = active => admin.raw.updateMember({ id, body: { active } });
  await setActive(false);
  expect((await clerk.raw.getMe()).status).toBe(401);

  const again = await admin.createInvite({
    body: { email: account.email, role: 'VIEWER' },
  });
  const back = await signInThrough(again, account);
  expect(
    await back.acceptInvite({ body: { inviteId: again.id } }),
  ).toMatchObject({ id, role: 'VIEWER', active: true });

  await setActive(false);
  const founder = await newVisitor(server).enter('/auth/login', account);
  await founder.createOrganisation({ body: ORGANISATION });
  expect((await setActive(true)).status).toBe(409);
  await setActive(false);
  expect((await founder.getMe()).role).toBe('ADMIN');
});

describe.each([[{ active: false }], [{ role: 'OPS' }]])(
  'the last admin, given %j,',
  body => {
    test('stays', async () => {
      const { admin } = await newFirm(server);
      const { membership } = await admin.getMe();
      expect(
        (await admin.raw.updateMember({ id: membership.id, body })).body.code,
      ).toBe('LAST_ADMIN');
    });

    test('stays when two admins act on each other at once', async () => {
      const { admin, addMember } = await newFirm(server);
      const other = await addMember('ADMIN');
      const { membership } = await admin.getMe();
      const answers = await Promise.all([
        admin.raw.updateMember({ id: other.memberId, body }),
        other.raw.updateMember({ id: membership.id, body }),
      ]);
      expect(answers.filter(one => one.status === 200)).toHaveLength(1);
      const winner = answers[0].status === 200 ? admin : other;
      expect(
        (await winner.listMembers({ query: { role: 'ADMIN', active: true } }))
          .items,
      ).toHaveLength(1);
    });
  },
);
