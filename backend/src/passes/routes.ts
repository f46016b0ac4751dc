import type {passRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';

export const passHandlers: Handlers<typeof passRoutes> = {};
