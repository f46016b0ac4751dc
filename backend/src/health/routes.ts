import {EMPTY_RESPONSE, type healthRoutes} from '@chalkmark/contract';
import {sql} from 'drizzle-orm';
import {attemptAsync} from 'es-toolkit';
import {ApiError} from '../http/ApiError';
import type {Handlers} from '../http/handlerTypes';
import {getOpenApiDocument} from './openApi';

export const healthHandlers: Handlers<typeof healthRoutes> = {
  checkHealth: async () => EMPTY_RESPONSE,
  checkReadiness: async (_request, context) => {
    const [error] = await attemptAsync(() =>
      context.database.execute(sql`SELECT 1`),
    );
    if (error || !context.isListening()) {
      throw new ApiError(
        'SERVICE_UNAVAILABLE',
        'the database is not reachable',
      );
    }
    return EMPTY_RESPONSE;
  },
  getApiDescription: async () => getOpenApiDocument(),
};
