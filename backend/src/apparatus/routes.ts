import type {apparatusRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';

export const apparatusHandlers: Handlers<typeof apparatusRoutes> = {};
