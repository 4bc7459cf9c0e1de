export const reconciliations = `
create table reconciliations (
  org integer not null references orgs,
  id text not null,
  seq bigint not null,
  "periodEnd" text not null,
  "userId" text not null references users,
  "createdAt" text not null,
  "reopenedAt" text,
  totals text not null,
  "acceptedFlags" text not null,
  primary key (org, id),
  unique (org, seq)
);
`;
