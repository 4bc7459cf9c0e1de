import { freshCode, on, plain, withBody } from './shared';

const party = firm => firm.addParty('CUSTOMER', 'Summit Pharma');
const member = async firm => ({
  id: (await firm.addMember('VIEWER')).memberId,
});
const invitation = () => ({
  body: { email: `${freshCode()}@example.com`, role: 'OPS' },
});
const invite = firm => firm.admin.createInvite(invitation());

export const DIRECTORY_SAMPLES = {
  getDashboard: firm => ({ query: { branchId: firm.DEL.id } }),
  listAuditEntries: firm => ({ query: { recordId: firm.customer.id } }),

  getOrganisation: on(firm => firm.org),
  updateOrganisation: on(firm => firm.org, withBody({ address: 'Okhla' })),

  listBranches: plain,
  getBranch: on(firm => firm.BOM),
  createBranch: () => ({
    body: { code: freshCode(), name: 'Jaipur', city: 'Jaipur' },
  }),
  updateBranch: on(firm => firm.BOM, withBody({ name: 'Mumbai' })),

  listParties: plain,
  getParty: on(firm => firm.customer),
  createParty: withBody({
    kind: 'CUSTOMER',
    name: 'Summit Pharma',
    phone: '098765 43210',
    address: '',
  }),
  updateParty: on(party, withBody({ creditDays: 30 })),
  deleteParty: on(party),

  listMembers: plain,
  getMember: on(member),
  updateMember: on(member, withBody({ role: 'OPS' })),
  createResetLink: on(member),
  listInvites: plain,
  getInvite: on(invite),
  createInvite: invitation,
  revokeInvite: on(invite),
};
