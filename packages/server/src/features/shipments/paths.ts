import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

import { isFinalStatus, type ShipmentFilters } from '@haulbook/data';

import type { ShipmentRow, Store, Tables } from '../../db';
import { partiesNamed } from '../parties';

import { filterShipments } from './filters';

// SQLite has no statistics here, so it walks whichever index gives the order
// asked for, however far. These start from the few rows that can match.

export type ShipmentRows = SelectQueryBuilder<Tables, 'shipments', ShipmentRow>;

/** A cross join is never reordered: each of the values is looked up in turn. */
const startingFrom = (
  store: Store,
  column: 'customerId' | 'serial',
  values: SelectQueryBuilder<Tables, never, { wanted: unknown }>,
) =>
  store.db
    .selectFrom(values.as('start'))
    .crossJoin('shipments')
    .selectAll('shipments')
    .where('shipments.org', '=', store.org.key)
    .where(
      sql<SqlBool>`${sql.ref(column)} = wanted`,
    ) as unknown as ShipmentRows;

export const ofCustomersNamed = (store: Store, name: string) =>
  startingFrom(
    store,
    'customerId',
    partiesNamed(store, name).clearSelect().select('parties.id as wanted'),
  );

export const isOpenWork = (filters: ShipmentFilters) =>
  (filters.status && !isFinalStatus(filters.status)) ||
  filters.short ||
  filters.stalled ||
  filters.uninvoiced ||
  filters.awaitingPickup;

/** Those that pass the filters, gathered before they are sorted. */
export const ofOpenWork = (store: Store, filters: ShipmentFilters) =>
  startingFrom(
    store,
    'serial',
    filterShipments(store, filters).select('serial as wanted'),
  );
