import type {healthRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';

export const healthHandlers: Handlers<typeof healthRoutes> = {};
