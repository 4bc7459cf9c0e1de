export const organisations = `
create table orgs (
  key integer primary key,
  id text not null unique,
  name text not null,
  currency text not null,
  "taxRatePct" text not null,
  "invoicePrefix" text not null,
  "volumetricDivisor" integer not null,
  country text not null,
  "timeZone" text not null,
  address text not null,
  "taxId" text not null,
  "closedThrough" text,
  "nextWaybillNo" bigint not null,
  "nextSheetNo" bigint not null,
  "nextManifestNo" bigint not null,
  "nextInvoiceNo" bigint not null,
  "nextBookEntryNo" bigint not null,
  "createdAt" text not null
);

create table members (
  org integer not null references orgs,
  id text not null,
  "userId" text not null references users,
  role text not null,
  active integer not null,
  "invitedEmail" text not null,
  "createdAt" text not null,
  primary key (org, id),
  unique (org, "userId")
);
create unique index one_active_membership on members ("userId") where active = 1;
create index members_by_user on members ("userId");

create table invites (
  org integer not null references orgs,
  id text not null,
  email text not null,
  role text not null,
  "secretHash" text not null unique,
  "createdBy" text not null references users,
  "claimedBy" text references users,
  "expiresAt" text not null,
  primary key (org, id)
);
create index invites_by_claimant on invites ("claimedBy");

create table "formerBranchCodes" (
  org integer not null references orgs,
  code text not null,
  primary key (org, code)
);

create table branches (
  org integer not null references orgs,
  id text not null,
  code text not null,
  name text not null,
  city text not null,
  primary key (org, id),
  unique (org, code)
);

create table parties (
  org integer not null references orgs,
  id text not null,
  kind text not null,
  name text not null,
  "searchName" text not null,
  phone text not null,
  address text not null,
  city text not null,
  "taxId" text,
  "creditDays" integer not null,
  active integer not null,
  primary key (org, id)
);
create index parties_by_name on parties (org, "searchName", id);
`;
