import type { Instant } from '@haulbook/data';

export interface UserRow {
  id: string;
  /** Lower case. */
  email: string;
  name: string;
  passwordHash: string;
  createdAt: Instant;
}

export interface SessionRow {
  tokenHash: string;
  userId: string;
  createdAt: Instant;
  expiresAt: Instant;
}

/** The only tables that belong to no organisation. */
export interface AccountTables {
  users: UserRow;
  sessions: SessionRow;
}
