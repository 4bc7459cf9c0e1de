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
`;
