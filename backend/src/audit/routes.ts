import type {auditRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';

export const auditHandlers: Handlers<typeof auditRoutes> = {};
