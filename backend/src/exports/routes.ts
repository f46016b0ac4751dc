import {exportRoutes} from '@chalkmark/contract';
import {mapValues} from 'es-toolkit';
import {ApiError} from '../http/ApiError';
import type {Handlers} from '../http/handlerTypes';

export const exportHandlers: Handlers<typeof exportRoutes> = mapValues(
  exportRoutes,
  () => () => Promise.reject(new ApiError('NOTHING_TO_EXPORT', 'no renderer')),
);
