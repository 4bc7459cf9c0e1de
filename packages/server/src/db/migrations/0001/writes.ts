export const writes = `
create table "idempotencyKeys" (
  org integer not null references orgs,
  "keyHash" text not null,
  "requestHash" text not null,
  answer text not null,
  primary key (org, "keyHash")
);

create table "auditEntries" (
  org integer not null references orgs,
  id text not null,
  at text not null,
  "userId" text not null references users,
  action text not null,
  "recordId" text not null,
  label text not null,
  changes text not null,
  primary key (org, id)
);
create index audit_by_record on "auditEntries" (org, "recordId", id);
`;
