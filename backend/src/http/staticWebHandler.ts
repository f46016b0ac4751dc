import express, {type RequestHandler} from 'express';
import serveCompressed from 'express-static-gzip';
import path from 'node:path';

/** Serves the built browser app in `webDirectory`. Every other path under /app/ is a screen's deep link. */
export function createStaticWebHandler(webDirectory: string): RequestHandler {
  const router = express.Router();
  router.use(
    '/app/assets',
    serveCompressed(path.join(webDirectory, 'assets'), {
      index: false,
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: {immutable: true, maxAge: '1y'},
    }),
    (_request, _response, next) => next('router'),
  );
  router.use('/app', express.static(webDirectory));
  router.get('/app/*screen', (_request, response) =>
    response.sendFile('index.html', {root: webDirectory}),
  );
  return router;
}
