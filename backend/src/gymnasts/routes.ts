import type {gymnastRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';

export const gymnastHandlers: Handlers<typeof gymnastRoutes> = {};
