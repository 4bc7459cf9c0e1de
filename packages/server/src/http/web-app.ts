import serveFolder from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the app's browser build at `/app/`. */
export async function serveWebApp(app: FastifyInstance, folder: string) {
  // Their names change with their content, so browsers may keep them for good.
  await app.register(serveFolder, {
    root: `${folder}/assets`,
    prefix: '/app/assets/',
    immutable: true,
    maxAge: '1y',
  });
  app.get('/', (_request, reply) => reply.redirect('/app/'));
  app.get('/app', (_request, reply) => reply.redirect('/app/'));
  // Every other address is a screen, which the app's own navigation opens.
  app.get('/app/*', (_request, reply) =>
    reply.sendFile('index.html', folder, { immutable: false, maxAge: 0 }),
  );
}
