export const reconciliations = `
create table reconciliations (
  org integer not null references orgs,
  id text not null,
  seq bigint not null,
  "previousEnd" text,
  "periodEnd" text not null,
  "userId" text not null references users,
  "createdAt" text not null,
  "reopenedBy" text references users,
  "reopenedAt" text,
  totals text not null,
  primary key (org, id),
  unique (org, seq)
);

create table "acceptedFlags" (
  org integer not null,
  "reconciliationId" text not null,
  "flagId" text not null,
  kind text not null,
  title text not null,
  detail text not null,
  note text not null,
  primary key (org, "reconciliationId", "flagId"),
  foreign key (org, "reconciliationId") references reconciliations
);
create index flags_accepted on "acceptedFlags" (org, "flagId");
`;
