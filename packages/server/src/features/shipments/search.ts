import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import {
  type Page,
  readShipmentSearch,
  type ShipmentListQuery,
} from '@haulbook/data';

import {
  contains,
  decodeCursor,
  encodeCursor,
  page,
  type ShipmentRow,
  type Store,
} from '../../db';
import { partiesNamed } from '../parties';

import { type Condition, conditionsOf, eb } from './filters';
import {
  isOpenWork,
  ofCustomersNamed,
  ofOpenWork,
  type ShipmentRows,
} from './paths';
import { MOST_SERIALS, serialsAround, serialsHolding } from './serials';

const BY_BOOKING_DATE = { bookedOn: 'text', serial: 'number' } as const;
const BY_SERIAL = { serial: 'number' } as const;
const BY_WAYBILL = { waybill: 'text' } as const;

type Search = ShipmentListQuery & { q: string };

/** One thing that a search could mean, in the order of the index that finds it. */
interface Tier {
  condition: Condition;
  keys: typeof BY_BOOKING_DATE | typeof BY_SERIAL | typeof BY_WAYBILL;
  rows: ShipmentRows;
}

const serialIn = (serials: number[]) =>
  serials.length > 0 ? eb('serial', 'in', serials) : sql<SqlBool>`1 = 0`;

/** A few digits match so often that walking the serials soon fills a page. */
function endsWith(digits: string, highest: number) {
  const step = 10 ** digits.length;
  return highest / step < MOST_SERIALS / 2
    ? serialIn(serialsHolding(digits, 0, highest))
    : sql<SqlBool>`serial % ${sql.lit(step)} = ${Number(digits)}`;
}

function tiersOf(store: Store, query: Search) {
  const { waybills, start, lastDigits, middleDigits, dated, customer } =
    readShipmentSearch(query.q, {
      today: store.today,
      country: store.org.country,
    });
  const highest = store.org.nextWaybillNo - 1;
  const customerNamed = (name: string) =>
    eb('customerId', 'in', partiesNamed(store, name));
  const tiers: Tier[] = [];
  const add = (
    rows: ShipmentRows,
    keys: Tier['keys'],
    ...conditions: Condition[]
  ) => tiers.push({ rows, keys, condition: eb.and(conditions) });
  const all = store.from('shipments').selectAll();
  // A long run of waybills may hold few that are still open.
  const run = isOpenWork(query) ? ofOpenWork(store, query) : all;

  if (start) add(all, BY_WAYBILL, eb('waybill', 'in', waybills));
  if (lastDigits) {
    const asTyped = eb('waybill', 'like', `%${lastDigits}`);
    add(all, BY_SERIAL, eb('serial', '=', Number(lastDigits)), asTyped);
    add(run, BY_SERIAL, endsWith(lastDigits, highest), asTyped);
  }
  if (dated) {
    add(
      all,
      BY_BOOKING_DATE,
      eb('bookedOn', '=', dated.day),
      ...(dated.customer ? [customerNamed(dated.customer)] : []),
    );
  }
  add(
    ofCustomersNamed(store, customer),
    BY_BOOKING_DATE,
    customerNamed(customer),
  );
  if (start) {
    add(
      run,
      BY_WAYBILL,
      eb('waybill', '>=', start),
      eb('waybill', '<=', start.padEnd(30, 'Z')),
    );
  }
  if (middleDigits) {
    add(
      all,
      BY_SERIAL,
      serialIn(serialsAround(middleDigits, highest)),
      contains('waybill', middleDigits),
    );
  }
  return tiers;
}

const searchCursor = z.tuple([z.int().min(0), z.string().nullable()]);

/** The tiers follow one another, best first, and each leaves out those before it. */
export async function searchShipments(
  store: Store,
  query: Search,
): Promise<Page<ShipmentRow>> {
  const tiers = tiersOf(store, query);
  const [firstTier, firstCursor] = query.cursor
    ? decodeCursor(query.cursor, searchCursor)
    : [0, null];
  const filters = conditionsOf(store, query);
  const items: ShipmentRow[] = [];
  for (const [index, { rows, condition, keys }] of tiers.entries()) {
    if (index < firstTier) continue;
    const better = tiers.slice(0, index).map(tier => eb.not(tier.condition));
    const matches = rows.where(eb.and([...filters, condition, ...better]));
    if (items.length === query.limit) {
      if (!(await matches.limit(1).executeTakeFirst())) continue;
      return { items, nextCursor: encodeCursor([index, null]) };
    }
    const found = await page(matches, keys, 'desc', {
      limit: query.limit - items.length,
      cursor: (index === firstTier && firstCursor) || undefined,
    });
    items.push(...found.items);
    if (found.nextCursor) {
      return { items, nextCursor: encodeCursor([index, found.nextCursor]) };
    }
  }
  return { items, nextCursor: null };
}
