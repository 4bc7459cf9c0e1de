import { conflict, type OrganisationInput } from '@haulbook/data';

import { newId, type OrgRow, Store } from '../../db';
import type { Caller, ServerContext } from '../../http';
import { createBranch } from '../branches';

import { toOrganisation } from './queries';

export const createOrganisation = (
  { database, now }: ServerContext,
  { body: { branch, ...details } }: { body: OrganisationInput },
  { user }: Caller,
) =>
  database.write(null, async db => {
    const membership = await db
      .selectFrom('members')
      .select('id')
      .where('userId', '=', user.id)
      .where(eb => eb('active', '=', eb.lit(1)))
      .executeTakeFirst();
    if (membership) {
      throw conflict(
        'ALREADY_A_MEMBER',
        'You already belong to an organisation',
      );
    }
    const last = await db
      .selectFrom('orgs')
      .select('key')
      .orderBy('key', 'desc')
      .limit(1)
      .executeTakeFirst();
    const org: OrgRow = {
      ...details,
      key: (last?.key ?? 0) + 1,
      id: newId(),
      address: details.address ?? '',
      taxId: details.taxId ?? '',
      volumetricDivisor: 5000,
      closedThrough: null,
      nextWaybillNo: 1,
      nextSheetNo: 1,
      nextManifestNo: 1,
      nextInvoiceNo: 1,
      nextBookEntryNo: 1,
      createdAt: now(),
    };
    await db.insertInto('orgs').values(org).execute();
    const store = new Store(db, org, { ...user, role: 'ADMIN' }, org.createdAt);
    await store.insert('members', {
      id: newId(),
      userId: user.id,
      role: 'ADMIN',
      active: 1,
      invitedEmail: user.email,
      createdAt: store.now,
    });
    await createBranch(store, branch);
    return toOrganisation(org);
  });
