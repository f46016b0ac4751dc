import type {exportRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';

export const exportHandlers: Handlers<typeof exportRoutes> = {};
