import express, {type Express, type RequestHandler} from 'express';
import type {ServerContext} from '../context';
import {ApiError} from './ApiError';
import {createApiRouter} from './apiRouter';
import {createErrorHandler} from './errorHandler';

/** `webHandler` serves the browser app under /app/. */
export function createApp(
  context: ServerContext,
  webHandler: RequestHandler,
): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.use(createApiRouter(context));
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use(webHandler);
  app.use(() => {
    throw new ApiError('NOT_FOUND', 'no route matches the method and path');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
