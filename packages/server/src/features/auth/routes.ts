import { authRoutes } from '@haulbook/data';

import { implement } from '../../http';

import { getMe } from './me';
import { createSession, signOut } from './sessions';
import { changePassword } from './users';

export const authEndpoints = implement(authRoutes, {
  createSession,
  getMe,
  signOut,
  changePassword,
});
