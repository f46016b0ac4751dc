import type {accountRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';

export const accountHandlers: Handlers<typeof accountRoutes> = {};
