import { auditRoutes } from '@haulbook/data';

import { implement } from '../../http';

import { listAuditEntries } from './queries';

export const auditEndpoints = implement(auditRoutes, { listAuditEntries });
