import type {scheduleRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';

export const scheduleHandlers: Handlers<typeof scheduleRoutes> = {};
