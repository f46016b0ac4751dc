import type {dashboardRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';

export const dashboardHandlers: Handlers<typeof dashboardRoutes> = {};
