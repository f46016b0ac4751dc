import type {deletionRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';

export const deletionHandlers: Handlers<typeof deletionRoutes> = {};
