import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import {
  type Page,
  readShipmentSearch,
  type ShipmentListQuery,
  waybillOf,
} from '@haulbook/data';

import {
  type Condition,
  contains,
  decodeCursor,
  encodeCursor,
  page,
  type RowsOf,
  type ShipmentRow,
  sieve,
  startingFrom,
  type Store,
} from '../../db';
import { partiesNamed } from '../parties';

import { conditionsOf, eb } from './filters';
import { fewToSearch } from './paths';
import { MOST_SERIALS, serialsAround, serialsHolding } from './serials';

const BY_BOOKING_DATE = { bookedOn: 'text', serial: 'number' } as const;
const BY_SERIAL = { serial: 'number' } as const;
const BY_WAYBILL = { waybill: 'text' } as const;

type Search = ShipmentListQuery & { q: string };

/** One thing that a search could mean, in the order of the index that finds it. */
interface Tier {
  condition: Condition;
  keys: typeof BY_BOOKING_DATE | typeof BY_SERIAL | typeof BY_WAYBILL;
  rows: RowsOf<'shipments'>;
}

interface TierOptions {
  rows?: Tier['rows'];
  also?: Condition;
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

async function tiersOf(store: Store, query: Search) {
  const { waybills, start, lastDigits, middleDigits, dated, customer } =
    readShipmentSearch(query.q, {
      today: store.today,
      country: store.org.country,
    });
  const highest = store.org.nextWaybillNo - 1;
  const named = (name: string) =>
    partiesNamed(store, name).$if(Boolean(query.customerId), parties =>
      parties.where('id', '=', query.customerId!),
    );
  const where = (condition: Condition) =>
    store.from('shipments').selectAll().where(condition);
  // A broad match may hold few that pass the filters, so it starts from those.
  const few = await fewToSearch(store, query);
  const tiers: Tier[] = [];
  /** An index answers `found`, and `also` is checked on each row. */
  const add = (
    keys: Tier['keys'],
    found: Condition,
    { rows = where(found), also = eb.and([]) }: TierOptions = {},
  ) => tiers.push({ rows, keys, condition: eb.and([found, also]) });

  if (start) add(BY_WAYBILL, eb('waybill', 'in', waybills));
  if (lastDigits) {
    // Within the padding the serial says it all, and a second test of the same
    // digits would make PostgreSQL expect no rows and read the whole table.
    const also =
      lastDigits.length > waybillOf('', 0).length
        ? eb('waybill', 'like', `%${lastDigits}`)
        : undefined;
    add(BY_SERIAL, eb('serial', '=', Number(lastDigits)), { also });
    add(BY_SERIAL, endsWith(lastDigits, highest), { also, rows: few });
  }
  if (dated) {
    const also = eb('customerId', 'in', named(dated.customer));
    add(BY_BOOKING_DATE, eb('bookedOn', '=', dated.day), { also });
  }
  const { from, to } = query;
  const customers = named(customer).clearSelect().select('id as wanted');
  add(BY_BOOKING_DATE, eb('customerId', 'in', named(customer)), {
    rows:
      few ??
      startingFrom(store, 'shipments', 'customerId', customers).where(
        eb.and(conditionsOf(store, { from, to })),
      ),
  });
  if (start) {
    const run = eb.between('waybill', start, start.padEnd(30, 'Z'));
    add(BY_WAYBILL, run, { rows: few });
  }
  if (middleDigits) {
    add(BY_SERIAL, serialIn(serialsAround(middleDigits, highest)), {
      also: contains('waybill', middleDigits),
    });
  }
  return tiers;
}

const searchCursor = z.tuple([z.int().min(0), z.string().nullable()]);

/** The tiers follow one another, best first, and each leaves out those before it. */
export async function searchShipments(
  store: Store,
  query: Search,
): Promise<Page<ShipmentRow>> {
  const tiers = await tiersOf(store, query);
  const [firstTier, firstCursor] = query.cursor
    ? decodeCursor(query.cursor, searchCursor)
    : [0, null];
  const filters = conditionsOf(store, query);
  const items: ShipmentRow[] = [];
  for (const [index, { rows, condition, keys }] of tiers.entries()) {
    if (index < firstTier) continue;
    const better = tiers.slice(0, index).map(tier => eb.not(tier.condition));
    const matches = rows.where(sieve([...filters, condition, ...better]));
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
