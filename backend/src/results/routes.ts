import type {resultRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';

export const resultHandlers: Handlers<typeof resultRoutes> = {};
