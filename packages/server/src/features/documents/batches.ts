import { chunk } from 'es-toolkit';

// Well below the number of parameters that either database takes in one query.
const BATCH = 5000;

/** Runs a query for each slice of a list that has no limit of its own. */
export async function inBatches<Value, Row>(
  values: Value[],
  load: (batch: Value[]) => Promise<Row[]>,
) {
  const batches: Row[][] = [];
  for (const batch of chunk(values, BATCH)) batches.push(await load(batch));
  return batches.flat();
}
