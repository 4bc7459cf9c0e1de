import { orderBy, uniqBy } from 'es-toolkit';

import type { Page, ShipmentListQuery } from '@haulbook/data';

import { encodeCursor, page, type ShipmentRow, type Store } from '../../db';

import { describeShipments } from './describe';
import { filterShipments, waysToTouchBranch } from './filters';
import { isOpenWork, ofOpenWork } from './paths';
import { searchShipments } from './search';

/** Each part runs along one index. Together they hold every row of the list. */
function partsOf(store: Store, query: ShipmentListQuery) {
  const { branchId } = query;
  if (query.stalled) return [ofOpenWork(store, query)];
  if (!branchId || isOpenWork(query) || query.bookedOn || query.customerId) {
    return [filterShipments(store, query).selectAll()];
  }
  const [bookedThere, thereNow, inTransit] = waysToTouchBranch(store, branchId);
  const rows = filterShipments(store, query).selectAll();
  return [
    rows.where(bookedThere),
    rows.where(thereNow),
    ...(query.status ? [] : [rows.where(inTransit)]),
  ];
}

async function browseShipments(
  store: Store,
  query: ShipmentListQuery,
): Promise<Page<ShipmentRow>> {
  const time = query.view === 'movement' ? 'movedAt' : 'bookedOn';
  const pages: Page<ShipmentRow>[] = [];
  for (const part of partsOf(store, query)) {
    pages.push(
      await page(part, { [time]: 'text', serial: 'number' }, 'desc', query),
    );
  }
  const rows = uniqBy(
    pages.flatMap(({ items }) => items),
    row => row.id,
  );
  const items = orderBy(rows, [time, 'serial'], ['desc']).slice(0, query.limit);
  const last = items.at(-1);
  const hasMore =
    rows.length > items.length || pages.some(({ nextCursor }) => nextCursor);
  return {
    items,
    nextCursor:
      last && hasMore ? encodeCursor([last[time], last.serial]) : null,
  };
}

export async function listShipments(store: Store, query: ShipmentListQuery) {
  const { q } = query;
  const { items, nextCursor } = q
    ? await searchShipments(store, { ...query, q })
    : await browseShipments(store, query);
  return { items: await describeShipments(store, items), nextCursor };
}
