export const payments = `
create table payments (
  org integer not null,
  id text not null,
  seq bigint not null,
  direction text not null,
  "partyId" text not null,
  date text not null,
  amount bigint not null check (amount > 0),
  method text not null,
  reference text not null,
  "searchReference" text not null,
  "shipmentId" text,
  waiting integer not null,
  allocated bigint not null check (allocated >= 0),
  refunded bigint not null check (refunded >= 0),
  unallocated bigint not null check (unallocated >= 0),
  "reversedOn" text,
  "reverseReason" text,
  "reconciliationId" text,
  "userId" text not null references users,
  "createdAt" text not null,
  primary key (org, id),
  foreign key (org, "partyId") references parties,
  foreign key (org, "shipmentId") references shipments,
  foreign key (org, "reconciliationId") references reconciliations,
  constraint unallocated_adds_up check (
    unallocated = case when "reversedOn" is null then amount - allocated - refunded else 0 end
  )
);
create index payments_by_day on payments (org, date, seq);
create index payments_by_party on payments (org, "partyId", date, seq);
create index payments_by_method on payments (org, method, date, seq);
create index payments_by_period on payments (org, "reconciliationId", date, seq);
create index payments_by_shipment on payments (org, "shipmentId", date, seq) where "shipmentId" is not null;
create index payments_out_by_day on payments (org, date, seq) where direction = 'OUT';
create index payments_unallocated_by_day on payments (org, date, seq) where unallocated > 0;
create index payments_unallocated on payments (org, direction, "partyId", unallocated) where unallocated > 0;

create table allocations (
  org integer not null,
  seq bigint not null,
  "paymentId" text not null,
  "docId" text not null,
  amount bigint not null check (amount <> 0),
  date text not null,
  primary key (org, "paymentId", seq),
  foreign key (org, "paymentId") references payments,
  foreign key (org, "docId") references documents
);
create index allocations_by_document on allocations (org, "docId", seq);
create index allocations_by_day on allocations (org, date);

create table "ledgerEntries" (
  org integer not null,
  seq bigint not null,
  "partyId" text not null,
  date text not null,
  kind text not null,
  "docId" text,
  "paymentId" text,
  amount bigint not null,
  note text not null,
  primary key (org, "partyId", date, seq),
  foreign key (org, "partyId") references parties,
  foreign key (org, "docId") references documents,
  foreign key (org, "paymentId") references payments
);
create index ledger_sums on "ledgerEntries" (org, "partyId", date, seq, kind, amount);
create index ledger_by_day on "ledgerEntries" (org, date);
create index ledger_by_document on "ledgerEntries" (org, "docId") where "docId" is not null;
create index ledger_by_payment on "ledgerEntries" (org, "paymentId") where "paymentId" is not null;
`;
