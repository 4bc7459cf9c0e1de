import type { ShipmentListQuery } from '@haulbook/data';

import { page, type Store } from '../../db';

import { describeShipments } from './describe';
import { filterShipments } from './filters';
import { BY_BOOKING_DATE, searchShipments } from './search';

const BY_MOVEMENT = { movedAt: 'text', serial: 'number' } as const;

export async function listShipments(store: Store, query: ShipmentListQuery) {
  const { q, view } = query;
  const { items, nextCursor } = q
    ? await searchShipments(store, { ...query, q })
    : await page(
        filterShipments(store, query).selectAll(),
        view === 'movement' ? BY_MOVEMENT : BY_BOOKING_DATE,
        'desc',
        query,
      );
  return { items: await describeShipments(store, items), nextCursor };
}
