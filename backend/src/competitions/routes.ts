import type {competitionRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';

export const competitionHandlers: Handlers<typeof competitionRoutes> = {};
