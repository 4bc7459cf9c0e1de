import { field, invalid, type Route } from '@haulbook/data';

import { runRecurring, type Store } from '../db';

import { digest, seal, unseal } from './secrets';

const HEADER = 'Idempotency-Key';

export function readIdempotencyKey(header: unknown) {
  if (header === undefined) return undefined;
  const key = field.id.safeParse(header);
  if (!key.success) throw invalid(HEADER, `${HEADER} must be a uuid`);
  return key.data;
}

/**
 * Runs `write` unless the key has been answered already. The key is stored in
 * the write's own transaction, so a refusal doesn't use it up.
 */
export async function answerOnce(
  store: Store,
  { route, key, input }: { route: Route; key?: string; input: object },
  write: () => Promise<string>,
) {
  if (!key) return write();
  const keyHash = digest(key);
  const requestHash = digest(JSON.stringify([route.method, route.path, input]));
  const [earlier] = await runRecurring(
    store.db,
    'find idempotencyKeys',
    { org: store.org.key, keyHash },
    wanted =>
      store.db
        .selectFrom('idempotencyKeys')
        .select(['requestHash', 'answer'])
        .where(eb => eb.and(wanted)),
  );
  if (earlier?.requestHash === requestHash) {
    return route.secretAnswer ? unseal(earlier.answer, key) : earlier.answer;
  }
  if (earlier) {
    throw invalid(
      HEADER,
      `This ${HEADER} was used for a different request`,
      'KEY_REUSED',
    );
  }
  const answer = await write();
  await store.insert('idempotencyKeys', {
    keyHash,
    requestHash,
    answer: route.secretAnswer ? seal(answer, key) : answer,
  });
  return answer;
}
