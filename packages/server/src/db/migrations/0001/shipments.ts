export const shipments = `
create table shipments (
  org integer not null,
  id text not null,
  serial bigint not null,
  waybill text not null,
  "customerId" text not null,
  "originBranchId" text not null,
  "destBranchId" text not null,
  "currentBranchId" text,
  "serviceType" text not null,
  "paymentMode" text not null,
  "declaredValue" bigint not null,
  freight bigint not null check (freight >= 0),
  pieces integer not null,
  "actualGrams" bigint not null,
  "chargeableGrams" bigint not null,
  status text not null,
  short integer not null,
  "pickupId" text,
  "sheetId" text,
  "manifestId" text,
  "invoiceId" text,
  "returnOfId" text,
  "returnId" text,
  "eventCount" integer not null,
  "bookedOn" text not null,
  "movedAt" text not null,
  "createdAt" text not null,
  "updatedAt" text not null,
  consignor text not null,
  consignee text not null,
  packages text not null,
  primary key (org, id),
  unique (org, waybill),
  unique (org, serial),
  foreign key (org, "customerId") references parties,
  foreign key (org, "originBranchId") references branches,
  foreign key (org, "destBranchId") references branches,
  foreign key (org, "currentBranchId") references branches,
  foreign key (org, "pickupId") references pickups,
  foreign key (org, "sheetId") references "loadingSheets",
  foreign key (org, "manifestId") references manifests,
  foreign key (org, "invoiceId") references documents,
  foreign key (org, "returnOfId") references shipments,
  foreign key (org, "returnId") references shipments
);
create index shipments_by_day on shipments (org, "bookedOn", serial);
create index shipments_by_customer on shipments (org, "customerId", "bookedOn", serial);
create index shipments_by_status on shipments (org, status, "bookedOn", serial);
create index shipments_by_movement on shipments (org, "movedAt", serial) where status <> 'BOOKED';
create index shipments_by_status_movement on shipments (org, status, "movedAt", serial) where status <> 'BOOKED';
create index shipments_by_origin on shipments (org, "originBranchId", "bookedOn", serial);
create index shipments_by_origin_movement on shipments (org, "originBranchId", "movedAt", serial) where status <> 'BOOKED';
create index shipments_away on shipments (org, "currentBranchId", "bookedOn", serial)
  where "currentBranchId" <> "originBranchId";
create index shipments_away_movement on shipments (org, "currentBranchId", "movedAt", serial)
  where "currentBranchId" <> "originBranchId";
create index shipments_on_pickup on shipments (org, "pickupId") where "pickupId" is not null;
create index shipments_on_sheet on shipments (org, "sheetId") where "sheetId" is not null;
create index shipments_on_manifest on shipments (org, "manifestId") where "manifestId" is not null;
create index shipments_on_invoice on shipments (org, "invoiceId") where "invoiceId" is not null;
-- The two null columns are in the key so that SQLite prefers it to shipments_by_status.
create index shipments_unbilled on shipments (org, "invoiceId", "returnId", "bookedOn", serial)
  where "invoiceId" is null and "returnId" is null and status in ('DELIVERED', 'RETURNED');
create index shipments_not_invoiced on shipments (org, "customerId", serial, freight)
  where "invoiceId" is null and status in ('BOOKED', 'DELIVERED');

create table "shipmentEvents" (
  org integer not null,
  "shipmentId" text not null,
  number integer not null,
  status text,
  "branchId" text,
  at text not null,
  "claimedAt" text,
  "userId" text not null references users,
  note text not null,
  "receiverName" text,
  primary key (org, "shipmentId", number),
  foreign key (org, "shipmentId") references shipments,
  foreign key (org, "branchId") references branches
);
`;
