import { type Organisation, organisationSchema } from '@haulbook/data';

import type { OrgRow } from '../../db';

/** The schema drops the columns that are the server's own. */
export const toOrganisation = (row: OrgRow): Organisation =>
  organisationSchema.parse(row);
