import type {categoryRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';

export const categoryHandlers: Handlers<typeof categoryRoutes> = {};
