import type {RequestHandler} from 'express';
import {randomUUID} from 'node:crypto';
import type {Logger} from 'pino';

export const REQUEST_ID_HEADER = 'x-request-id';

/** Logs one line per request. It holds the route's pattern and nothing that the client sent, so no name or secret can reach the log. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startedAtMs = performance.now();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.once('close', () => {
      const durationMs = Math.round(performance.now() - startedAtMs);
      logger.info(
        {
          requestId,
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs,
        },
        'request',
      );
    });
    next();
  };
}
