import type {importRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';

export const importHandlers: Handlers<typeof importRoutes> = {};
