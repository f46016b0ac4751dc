import type {teamRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';

export const teamHandlers: Handlers<typeof teamRoutes> = {};
