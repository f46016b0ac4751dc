import express, {type Express, type RequestHandler} from 'express';
import type {ServerContext} from '../context';
import {ApiError} from './ApiError';
import {createApiRouter} from './apiRouter';
import {createErrorHandler} from './errorHandler';
import {createRequestLogger} from './requestLogger';
import {createSecurityHeaders} from './securityHeaders';

export interface AppOptions {
  /** Serves the browser app under /app/. */
  webHandler: RequestHandler;
  /** The addresses or subnets whose X-Forwarded-For header is trusted. By default none is. */
  trustedProxies?: string[];
}

export function createApp(
  context: ServerContext,
  {webHandler, trustedProxies = []}: AppOptions,
): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', trustedProxies);
  app.use(
    createRequestLogger(context.logger),
    createSecurityHeaders(),
    createApiRouter(context),
  );
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use(webHandler);
  app.use(() => {
    throw new ApiError('NOT_FOUND', 'no route matches the method and path');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
