export const accounts = `
create table users (
  id text primary key,
  email text not null unique,
  name text not null,
  "passwordHash" text not null,
  "createdAt" text not null
);

create table sessions (
  "tokenHash" text primary key,
  "userId" text not null references users,
  "createdAt" text not null,
  "expiresAt" text not null
);
create index sessions_by_user on sessions ("userId");
create index sessions_by_expiry on sessions ("expiresAt");

create table tickets (
  "secretHash" text primary key,
  purpose text not null,
  "userId" text not null references users,
  challenge text,
  "issuedBy" text references users,
  "expiresAt" text not null
);

create table "failedSignIns" (
  "emailHash" text not null,
  address text not null,
  "expiresAt" text not null
);
create index failures_by_email on "failedSignIns" ("emailHash");
create index failures_by_address on "failedSignIns" (address);
create index failures_by_expiry on "failedSignIns" ("expiresAt");
`;
