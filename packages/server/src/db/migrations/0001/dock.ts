export const dock = `
create table pickups (
  org integer not null,
  id text not null,
  "branchId" text not null,
  date text not null,
  "windowFrom" text not null,
  "windowTo" text not null,
  address text not null,
  assignee text not null,
  "vendorId" text,
  status text not null,
  "movedBy" text references users,
  "failReason" text,
  "searchText" text not null,
  "createdAt" text not null,
  primary key (org, id),
  foreign key (org, "branchId") references branches,
  foreign key (org, "vendorId") references parties
);
create index pickups_by_status on pickups (org, status, date, "windowFrom", id);
create index pickups_by_branch_status on pickups (org, "branchId", status, date, "windowFrom", id);
create index pickups_past on pickups (org, date, "windowFrom", id, "searchText") where status <> 'SCHEDULED';
create index pickups_past_by_branch on pickups (org, "branchId", date, "windowFrom", id, "searchText")
  where status <> 'SCHEDULED';
create index pickups_by_vendor on pickups (org, "vendorId", date, "windowFrom", id) where "vendorId" is not null;

create table manifests (
  org integer not null,
  id text not null,
  serial bigint not null,
  number text not null,
  "originBranchId" text not null,
  "destBranchId" text not null,
  "departAt" text not null,
  "vehicleNo" text not null,
  "vehicleKey" text not null,
  "vendorId" text,
  "vendorCost" bigint not null check ("vendorCost" >= 0),
  status text not null,
  "movedBy" text references users,
  "dispatchedAt" text,
  "receivedAt" text,
  "createdAt" text not null,
  primary key (org, id),
  unique (org, serial),
  unique (org, number),
  foreign key (org, "originBranchId") references branches,
  foreign key (org, "destBranchId") references branches,
  foreign key (org, "vendorId") references parties
);
create index manifests_by_status on manifests (org, status, serial);
create index manifests_by_origin on manifests (org, "originBranchId", serial);
create index manifests_by_destination on manifests (org, "destBranchId", serial);
create index manifests_by_vehicle on manifests (org, "vehicleKey", serial);
create index manifests_by_vendor on manifests (org, "vendorId", serial) where "vendorId" is not null;

create table "loadingSheets" (
  org integer not null,
  id text not null,
  serial bigint not null,
  "branchId" text not null,
  "destBranchId" text not null,
  "vehicleNo" text not null,
  "vehicleKey" text not null,
  "vendorId" text,
  status text not null,
  "movedBy" text references users,
  "manifestId" text,
  revision integer not null,
  "createdAt" text not null,
  primary key (org, id),
  unique (org, serial),
  foreign key (org, "branchId") references branches,
  foreign key (org, "destBranchId") references branches,
  foreign key (org, "vendorId") references parties,
  foreign key (org, "manifestId") references manifests
);
create index sheets_by_status on "loadingSheets" (org, status, serial);
create index sheets_by_manifest on "loadingSheets" (org, "manifestId", serial);
create index sheets_by_branch on "loadingSheets" (org, "branchId", serial);
create index sheets_by_destination on "loadingSheets" (org, "destBranchId", serial);
create index sheets_by_vehicle on "loadingSheets" (org, "vehicleKey", serial);
create index sheets_by_vendor on "loadingSheets" (org, "vendorId", serial) where "vendorId" is not null;
`;

export const dockShipments = `
create table "pickupShipments" (
  org integer not null,
  "pickupId" text not null,
  "shipmentId" text not null,
  missed integer not null,
  primary key (org, "pickupId", "shipmentId"),
  foreign key (org, "pickupId") references pickups,
  foreign key (org, "shipmentId") references shipments
);

create table "sheetShipments" (
  org integer not null,
  "sheetId" text not null,
  "shipmentId" text not null,
  "receivedShort" integer not null,
  primary key (org, "sheetId", "shipmentId"),
  foreign key (org, "sheetId") references "loadingSheets",
  foreign key (org, "shipmentId") references shipments
);
`;
