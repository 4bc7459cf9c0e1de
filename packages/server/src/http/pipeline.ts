import type { FastifyRequest } from 'fastify';

import {
  bodySchemaOf,
  field,
  invalid,
  listQuery,
  notFound,
  parseOrRefuse,
  type Route,
} from '@haulbook/data';

import { type Db, Store } from '../db';

import { writeAuditEntry } from './audit';
import type { ServerContext } from './context';
import type { Endpoint, FileAnswer, ReadAgain } from './endpoints';
import { answerOnce, readIdempotencyKey } from './idempotency';

export type Outcome =
  | { json: string }
  | { fileName: string; content: Awaited<ReturnType<FileAnswer['content']>> };

type AdmittedRequest = Pick<
  FastifyRequest,
  'caller' | 'params' | 'query' | 'body' | 'headers'
>;

export const belongsToOrganisation = ({ permission }: Route) =>
  permission !== 'public' && permission !== 'signedIn';

/** A mistyped filter is refused, or the whole list would pass for a filtered one. */
function parseQuery(schema: NonNullable<Route['query']>, given: object) {
  const query = parseOrRefuse(schema, given) as object;
  const unknown = Object.keys(given).find(
    name => !(name in query || name in listQuery.shape),
  );
  if (unknown) throw invalid(unknown, `There is no filter called ${unknown}`);
  return query;
}

function validate(route: Route, request: AdmittedRequest) {
  const { id } = request.params as { id?: string };
  const pathId = id === undefined ? undefined : field.id.safeParse(id);
  if (pathId?.success === false) throw notFound('Record');
  const body = bodySchemaOf(route, request.caller?.membership?.country ?? '');
  return {
    id: pathId?.data,
    query: route.query && parseQuery(route.query, request.query as object),
    body: body && parseOrRefuse(body, request.body ?? {}),
  };
}

const toJson = (answer: unknown) => JSON.stringify(answer) ?? '';

/**
 * The one path of every admitted request: validation, then for a write the
 * transaction, the idempotency key, the feature's service and the audit entry.
 */
export async function run(
  server: ServerContext,
  { name, route, handle, subject }: Endpoint,
  request: AdmittedRequest,
): Promise<Outcome> {
  const input = validate(route, request);
  const { caller } = request;
  if (!belongsToOrganisation(route) || !caller?.membership) {
    return { json: toJson(await handle(server, input, caller)) };
  }

  const { org, role } = caller.membership;
  const openStore = (db: Db) =>
    Store.open(db, org, { ...caller.user, role }, server.now());

  if (route.method === 'GET' || !subject) {
    const read: ReadAgain = work =>
      server.database.read(async db => work(await openStore(db)));
    const answer = await read(store => handle(store, input, server));
    if (typeof route.response !== 'string') return { json: toJson(answer) };
    const file = answer as FileAnswer;
    return { fileName: file.name, content: await file.content(read) };
  }

  const key = readIdempotencyKey(request.headers['idempotency-key']);
  const json = await server.database.write(org, async db => {
    const store = await openStore(db);
    return answerOnce(store, { route, key, input }, async () => {
      const before = input.id ? await subject.read(store, input.id) : undefined;
      const after = (await handle(store, input, server)) as typeof before;
      await writeAuditEntry(store, name, subject, { before, after });
      return toJson(after);
    });
  });
  return { json };
}
