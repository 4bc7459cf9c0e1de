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

import { type Condition, eb, filterShipments } from './filters';
import { MOST_SERIALS, serialsAround, serialsHolding } from './serials';

export const BY_BOOKING_DATE = { bookedOn: 'text', serial: 'number' } as const;
const BY_SERIAL = { serial: 'number' } as const;
const BY_WAYBILL = { waybill: 'text' } as const;

/** One thing that a search could mean, in the order of the index that finds it. */
interface Tier {
  condition: Condition;
  keys: typeof BY_BOOKING_DATE | typeof BY_SERIAL | typeof BY_WAYBILL;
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

function tiersOf(store: Store, query: string) {
  const { waybills, start, lastDigits, middleDigits, dated, customer } =
    readShipmentSearch(query, {
      today: store.today,
      country: store.org.country,
    });
  const highest = store.org.nextWaybillNo - 1;
  const customerNamed = (name: string) =>
    eb('customerId', 'in', partiesNamed(store, name));
  const tiers: Tier[] = [];
  const add = (keys: Tier['keys'], ...conditions: Condition[]) =>
    tiers.push({ keys, condition: eb.and(conditions) });

  if (start) add(BY_WAYBILL, eb('waybill', 'in', waybills));
  if (lastDigits) {
    const asTyped = eb('waybill', 'like', `%${lastDigits}`);
    add(BY_SERIAL, eb('serial', '=', Number(lastDigits)), asTyped);
    add(BY_SERIAL, endsWith(lastDigits, highest), asTyped);
  }
  if (dated) {
    add(
      BY_BOOKING_DATE,
      eb('bookedOn', '=', dated.day),
      ...(dated.customer ? [customerNamed(dated.customer)] : []),
    );
  }
  add(BY_BOOKING_DATE, customerNamed(customer));
  if (start) {
    add(
      BY_WAYBILL,
      eb('waybill', '>=', start),
      eb('waybill', '<=', start.padEnd(30, 'Z')),
    );
  }
  if (middleDigits) {
    add(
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
  query: ShipmentListQuery & { q: string },
): Promise<Page<ShipmentRow>> {
  const tiers = tiersOf(store, query.q);
  const [firstTier, firstCursor] = query.cursor
    ? decodeCursor(query.cursor, searchCursor)
    : [0, null];
  const items: ShipmentRow[] = [];
  for (const [index, { condition, keys }] of tiers.entries()) {
    if (index < firstTier) continue;
    const better = tiers.slice(0, index).map(tier => eb.not(tier.condition));
    const rows = filterShipments(store, query)
      .selectAll()
      .where(eb.and([condition, ...better]));
    if (items.length === query.limit) {
      if (!(await rows.limit(1).executeTakeFirst())) continue;
      return { items, nextCursor: encodeCursor([index, null]) };
    }
    const found = await page(rows, keys, 'desc', {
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
