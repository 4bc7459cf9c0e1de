import type { Api, RouteRequest } from '@haulbook/data';

import { mapPage, page, type Store } from '../../db';

type StoredChanges = Record<string, [unknown, unknown]>;

export async function listAuditEntries(
  store: Store,
  { query }: RouteRequest<Api['listAuditEntries']>,
) {
  let rows = store
    .from('auditEntries')
    .innerJoin('users', 'users.id', 'auditEntries.userId')
    .select([
      'auditEntries.id',
      'at',
      'userId',
      'users.name as userName',
      'action',
      'recordId',
      'label',
      'changes',
    ]);
  if (query.recordId) rows = rows.where('recordId', '=', query.recordId);
  return mapPage(
    await page(rows, { 'auditEntries.id': 'text' }, 'desc', query),
    row => ({
      ...row,
      changes: Object.entries(JSON.parse(row.changes) as StoredChanges).map(
        ([field, [from, to]]) => ({ field, from, to }),
      ),
    }),
  );
}
