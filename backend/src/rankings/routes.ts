import type {rankingRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';
import {readRanking} from './readRanking';

export const rankingHandlers: Handlers<typeof rankingRoutes> = {
  getRanking: ({params, principal}, context) =>
    readRanking(
      context,
      params.competitionId,
      params.rankingId,
      principal.identity.role,
    ),
};
