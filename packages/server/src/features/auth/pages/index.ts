import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import type { FastifyError, FastifyInstance } from 'fastify';

import { Refusal } from '@haulbook/data';

import type { ServerContext } from '../../../http';

import { addResumePage, appLinks } from './endings';
import { sendPage } from './layout';
import { addResetPage } from './reset';
import { addSignInPages } from './sign-in';
import { STYLE } from './style';

const STALE_FORM = new Refusal(
  403,
  'STALE_FORM',
  'This form is out of date, or the browser blocks cookies. Start again',
);

/** The pages that the system browser shows. They run no script. */
export const signInPages =
  (server: ServerContext) => async (pages: FastifyInstance) => {
    const cookieOptions = {
      path: '/auth',
      httpOnly: true,
      sameSite: 'lax',
      secure: server.config.publicUrl?.startsWith('https:') ?? false,
    } as const;
    await pages.register(formBody);
    await pages.register(cookie, { parseOptions: cookieOptions });
    // Its secret lives in the cookie, so any process can check any form.
    await pages.register(csrfProtection, { cookieOpts: cookieOptions });

    pages.addHook('onRequest', async (_request, reply) => {
      // Browsers hold the redirect after a post to form-action too.
      const targets = `'self' haulbook: ${server.publicUrl()}`;
      reply.headers({
        'cache-control': 'no-store',
        'content-security-policy': `default-src 'none'; style-src 'self'; img-src data:; base-uri 'none'; frame-ancestors 'none'; form-action ${targets}`,
      });
    });
    pages.addHook('preHandler', (request, reply, done) =>
      request.method === 'POST'
        ? pages.csrfProtection(request, reply, done)
        : done(),
    );
    pages.setErrorHandler<FastifyError>((error, _request, reply) => {
      const refusal = error.code?.startsWith('FST_CSRF') ? STALE_FORM : error;
      if (!(refusal instanceof Refusal)) throw error;
      return sendPage(reply.code(refusal.status), {
        title: 'That didn’t work',
        lead: `${refusal.detail}.`,
        body: appLinks(),
      });
    });

    pages.get('/auth/style.css', (_request, reply) =>
      reply.type('text/css').send(STYLE),
    );
    addSignInPages(pages, server);
    addResumePage(pages, server);
    addResetPage(pages, server);
  };
