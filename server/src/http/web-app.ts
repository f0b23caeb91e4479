import path from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';
import express from 'express';

/** Serves the web version under /app/. Without a web build those addresses answer 404. */
export function serveWebApp(app: NestExpressApplication, root: string): void {
  const router = express.Router();
  router.get('/', (_request, response) => response.redirect('/app/'));
  // The page carries its full policy, with the hash of the editor's script, in a meta element.
  router.use('/app', (_request, response, next) => {
    response.setHeader('Content-Security-Policy', "frame-ancestors 'self'");
    next();
  });
  router.use(
    '/app/assets',
    express.static(path.join(root, 'assets'), {
      immutable: true,
      maxAge: '1y',
      fallthrough: false,
    }),
  );
  router.use('/app', express.static(root));
  router.get('/app/{*route}', (_request, response) =>
    response.sendFile('index.html', { root }),
  );
  app.use(router);
}
