import { sql, type SqlBool } from 'kysely';

import { cleanScan } from '@haulbook/data';

import { contains, type Store } from '../../db';
import { partiesNamed } from '../parties';

/** Finds a sheet or manifest by its number, its vehicle or its vendor's name. */
export function matchesTrip(store: Store, prefix: 'LS' | 'MF', query: string) {
  const code = cleanScan(query);
  const serial = new RegExp(`^(?:${prefix})?(\\d{1,15})$`).exec(code)?.[1];
  const vehicle = sql`upper(replace(replace("vehicleNo", ' ', ''), '-', ''))`;
  const matches = [
    sql`"vendorId" in ${partiesNamed(store, query)}`,
    ...(code ? [contains(vehicle, code)] : []),
    ...(serial ? [sql`serial = ${Number(serial)}`] : []),
  ];
  return sql<SqlBool>`(${sql.join(matches, sql` or `)})`;
}
