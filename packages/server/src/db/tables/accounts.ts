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

/** A secret that stands for a user once, for a short while. */
export interface TicketRow {
  secretHash: string;
  /** A sign-in code, a browser that has just proved itself, or a reset link. */
  purpose: 'CODE' | 'RESUME' | 'RESET';
  userId: string;
  /** For a code: the PKCE challenge that its verifier must meet. */
  challenge: string | null;
  /** For a reset link: the admin who made it, unless the server's operator did. */
  issuedBy: string | null;
  expiresAt: Instant;
}

export interface FailedSignInRow {
  /** Hashed, because people type passwords into the email field. */
  emailHash: string;
  address: string;
  expiresAt: Instant;
}

/** The only tables that belong to no organisation. */
export interface AccountTables {
  users: UserRow;
  sessions: SessionRow;
  tickets: TicketRow;
  failedSignIns: FailedSignInRow;
}
