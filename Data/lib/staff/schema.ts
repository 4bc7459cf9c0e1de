import { z } from 'zod';

import { field, ROLES } from '../core';

export const INVITE_DAYS = 7;
export const RESET_LINK_HOURS = 24;

export const memberChanges = z
  .object({ role: field.oneOf(ROLES), active: z.boolean('Use true or false') })
  .partial();

export const memberSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  userId: z.string(),
  name: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  active: z.boolean(),
  invitedEmail: z.string(),
});

export const inviteInput = z.object({
  email: field.email,
  role: field.oneOf(ROLES),
});

export const inviteSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  expiresAt: z.string(),
});

export type Member = z.output<typeof memberSchema>;
export type Invite = z.output<typeof inviteSchema>;
