import {
  type Branch,
  type ListQuery,
  matchesSearch,
  notFound,
} from '@haulbook/data';

import {
  type BranchRow,
  mapPage,
  type NewRow,
  page,
  type Store,
} from '../../db';

export const toBranch = (
  store: Store,
  { id, code, name, city }: NewRow<'branches'>,
): Branch => ({ id, orgId: store.org.id, code, name, city });

export const getBranch = async (store: Store, id: string) =>
  toBranch(store, await store.get('branches', id, 'Branch'));

export async function listBranches(store: Store, query: ListQuery) {
  let rows = store.from('branches').selectAll();
  const { q } = query;
  if (q) {
    const matching = (await rows.execute()).filter(({ code, name, city }) =>
      matchesSearch(`${code} ${name} ${city}`, q),
    );
    rows = rows.where('id', 'in', ['', ...matching.map(({ id }) => id)]);
  }
  return mapPage(await page(rows, { code: 'text' }, 'asc', query), row =>
    toBranch(store, row),
  );
}

/** A firm has few branches, so one query serves a whole page of records. */
export async function loadBranches(store: Store) {
  const rows = await store.from('branches').selectAll().execute();
  const byId = new Map(rows.map(row => [row.id, row]));
  return (id: string): BranchRow => {
    const branch = byId.get(id);
    if (!branch) throw notFound('Branch');
    return branch;
  };
}
