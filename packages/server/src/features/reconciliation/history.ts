import type { InferResult } from 'kysely';

import {
  firstOpenDay,
  type ListQuery,
  notFound,
  type Reconciliation,
  type ReconciliationItem,
} from '@haulbook/data';

import { mapPage, page, type Store } from '../../db';

const withNames = (store: Store) =>
  store
    .from('reconciliations')
    .innerJoin('users as closer', 'closer.id', 'reconciliations.userId')
    .leftJoin('users as reopener', 'reopener.id', 'reconciliations.reopenedBy')
    .selectAll('reconciliations')
    .select(['closer.name as closerName', 'reopener.name as reopenerName']);

type NamedRow = InferResult<ReturnType<typeof withNames>>[number];

export async function latestClosedId(store: Store) {
  const row = await store
    .from('reconciliations')
    .select('id')
    .where('reopenedAt', 'is', null)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.id;
}

const toItem = (row: NamedRow, latestId?: string): ReconciliationItem => ({
  id: row.id,
  periodStart: firstOpenDay(row.previousEnd, row.periodEnd),
  periodEnd: row.periodEnd,
  closedAt: row.createdAt,
  closedBy: row.closerName,
  reopenedAt: row.reopenedAt,
  reopenedBy: row.reopenerName,
  latest: row.id === latestId,
  totals: JSON.parse(row.totals),
});

export async function listReconciliations(store: Store, query: ListQuery) {
  const latestId = await latestClosedId(store);
  return mapPage(
    await page(withNames(store), { seq: 'number' }, 'desc', query),
    row => toItem(row, latestId),
  );
}

export async function getReconciliation(
  store: Store,
  id: string,
): Promise<Reconciliation> {
  const row = await withNames(store)
    .where('reconciliations.id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound('Period');
  return {
    ...toItem(row, await latestClosedId(store)),
    acceptedFlags: await store
      .from('acceptedFlags')
      .select(['flagId as id', 'kind', 'title', 'detail', 'note'])
      .where('reconciliationId', '=', id)
      .orderBy('flagId')
      .execute(),
  };
}
