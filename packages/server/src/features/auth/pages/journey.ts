import { isIP } from 'node:net';

import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { BROWSER_APP_PATH, PHONE_REDIRECT_URI, Refusal } from '@haulbook/data';

import type { ServerContext } from '../../../http';

const returnToApp = z.object({
  redirect_uri: z.string(),
  state: z
    .string()
    .regex(/^[ -~]{0,500}$/)
    .optional(),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

export type ReturnToApp = z.output<typeof returnToApp>;

/** What a visit carries from page to page. It has at least one of the two. */
export interface Journey {
  /** The app that is waiting for a code. An invite opened cold has none. */
  app?: ReturnToApp;
  invite?: string;
}

/** A parameter or form field, or nothing if it is missing or repeated. */
export function readText(request: FastifyRequest, name: string) {
  const value: unknown = Reflect.get(paramsOf(request), name);
  return typeof value === 'string' ? value : undefined;
}

const paramsOf = ({ query, body }: FastifyRequest): object =>
  Object.assign({}, query, body);

/**
 * The server is also itself under the name that the browser used, where that
 * is `localhost` or a bare address, which no stranger's DNS can point here.
 */
function isOwnApp(request: FastifyRequest, server: ServerContext, uri: string) {
  const hostname = request.hostname.replace(/^\[|\]$/g, '');
  const origins = [server.publicUrl()];
  if (hostname === 'localhost' || isIP(hostname))
    origins.push(`${request.protocol}://${request.host}`);
  return (
    uri === PHONE_REDIRECT_URI ||
    origins.some(origin => uri === origin + BROWSER_APP_PATH)
  );
}

export function readReturnToApp(
  request: FastifyRequest,
  server: ServerContext,
) {
  const { data: app } = returnToApp.safeParse(paramsOf(request));
  if (!app) {
    throw new Refusal(
      422,
      'INVALID',
      'This sign-in link is incomplete. Start again from the app',
    );
  }
  if (!isOwnApp(request, server, app.redirect_uri)) {
    throw new Refusal(
      422,
      'BAD_REDIRECT',
      `This link would send you somewhere other than Haulbook. This server’s address is ${server.publicUrl()}`,
    );
  }
  return app;
}

export function readJourney(
  request: FastifyRequest,
  server: ServerContext,
): Journey {
  const invite = readText(request, 'invite');
  const isCold = invite && !('redirect_uri' in paramsOf(request));
  return isCold
    ? { invite }
    : { invite, app: readReturnToApp(request, server) };
}

export const journeyParams = ({
  app,
  invite,
}: Journey): Record<string, string> => ({
  ...app,
  ...(invite && { invite }),
});

export const journeyUrl = (path: string, journey: Journey) =>
  `${path}?${new URLSearchParams(journeyParams(journey))}`;
