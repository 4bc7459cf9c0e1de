export const documents = `
create table documents (
  org integer not null,
  id text not null,
  "docType" text not null,
  "partyId" text not null,
  seq bigint not null,
  number text,
  "searchNumber" text,
  serial bigint,
  status text not null,
  opening integer not null,
  date text,
  "dueDate" text,
  "postedOn" text,
  "taxRatePct" text not null,
  subtotal bigint not null,
  tax bigint not null,
  total bigint not null,
  paid bigint not null,
  open bigint not null,
  "manifestId" text,
  "voidedAt" text,
  "voidedOn" text,
  "voidReason" text,
  "createdAt" text not null,
  frozen text,
  primary key (org, id),
  unique (org, "docType", seq),
  foreign key (org, "partyId") references parties,
  foreign key (org, "manifestId") references manifests,
  constraint paid_within_total check (paid between 0 and total),
  constraint total_adds_up check (total = subtotal + tax),
  constraint open_adds_up check (open = case when status in ('DRAFT', 'VOID') then 0 else total - paid end),
  constraint void_is_unpaid check (status <> 'VOID' or paid = 0),
  constraint due_after_date check ("dueDate" >= date)
);
create unique index invoice_numbers on documents (org, "searchNumber")
  where "docType" = 'INVOICE' and (opening = 0 or status <> 'VOID');
create unique index bill_numbers on documents (org, "partyId", "searchNumber")
  where "docType" = 'VENDOR_BILL' and status <> 'VOID';
create index documents_by_number on documents (org, "docType", "searchNumber", seq);
create index documents_by_serial on documents (org, "docType", serial, seq) where serial is not null;
create index documents_by_party on documents (org, "partyId", "docType", seq);
create index documents_by_status on documents (org, "docType", status, seq);
create index documents_by_day on documents (org, "docType", date, seq);
create index documents_open on documents (org, "docType", "partyId", "dueDate", open) where open > 0;
create index documents_by_due_date on documents (org, "docType", "dueDate", date, seq) where open > 0;
create index documents_by_manifest on documents (org, "manifestId", "docType", seq) where "manifestId" is not null;

create table "searchTails" (
  org integer not null references orgs,
  kind text not null,
  tail text not null,
  "recordId" text not null,
  shared integer not null,
  primary key (org, kind, tail, "recordId")
);
`;

export const invoiceLines = `
create table "invoiceLines" (
  org integer not null,
  "invoiceId" text not null,
  "shipmentId" text not null,
  position integer not null,
  waybill text not null,
  "bookedOn" text not null,
  route text not null,
  "chargeableGrams" bigint not null,
  amount bigint not null,
  live integer not null,
  primary key (org, "invoiceId", position),
  foreign key (org, "invoiceId") references documents,
  foreign key (org, "shipmentId") references shipments
);
create unique index one_live_invoice_a_shipment on "invoiceLines" (org, "shipmentId") where live = 1;
`;
