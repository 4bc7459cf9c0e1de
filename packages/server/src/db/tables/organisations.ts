import type { Day, Instant, PartyKind, Role } from '@haulbook/data';

import type { Bit, InOrganisation } from './columns';

export interface Counters {
  nextWaybillNo: number;
  nextSheetNo: number;
  nextManifestNo: number;
  nextInvoiceNo: number;
  /** Orders documents, payments, allocations and ledger entries as they were made. */
  nextBookEntryNo: number;
}

export interface OrgRow extends Counters {
  /** Stands for the organisation in other tables, since a uuid would bloat every index. */
  key: number;
  id: string;
  name: string;
  currency: string;
  taxRatePct: string;
  invoicePrefix: string;
  volumetricDivisor: number;
  country: string;
  timeZone: string;
  address: string;
  taxId: string;
  closedThrough: Day | null;
  createdAt: Instant;
}

export interface MemberRow extends InOrganisation {
  id: string;
  userId: string;
  role: Role;
  active: Bit;
  invitedEmail: string;
  createdAt: Instant;
}

/** Deleted once accepted, revoked or expired; the audit trail keeps its story. */
export interface InviteRow extends InOrganisation {
  id: string;
  email: string;
  role: Role;
  secretHash: string;
  createdBy: string;
  /** The user who went through the link, and who alone may accept. */
  claimedBy: string | null;
  expiresAt: Instant;
}

/** A code that a branch gave up, which old waybills still start with. */
export interface FormerBranchCodeRow extends InOrganisation {
  code: string;
}

export interface BranchRow extends InOrganisation {
  id: string;
  code: string;
  name: string;
  city: string;
}

export interface PartyRow extends InOrganisation {
  id: string;
  kind: PartyKind;
  name: string;
  /** The name after `foldForSearch`, which also orders lists. */
  searchName: string;
  phone: string;
  address: string;
  city: string;
  taxId: string | null;
  creditDays: number;
  active: Bit;
}

export interface DirectoryTables {
  members: MemberRow;
  invites: InviteRow;
  branches: BranchRow;
  formerBranchCodes: FormerBranchCodeRow;
  parties: PartyRow;
}
