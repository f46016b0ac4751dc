import type {routineRoutes} from '@chalkmark/contract';
import {defineSharedRead} from '../database/defineSharedRead';
import {runSnapshot} from '../database/transaction';
import type {Handlers} from '../http/handlerTypes';
import {readCompetition} from '../program/readCompetition';
import {listApparatusRoutines, listLatestScores} from './listRoutines';
import {loadScores} from './scoreRows';

const readLatestScores = defineSharedRead(listLatestScores);

export const routineHandlers: Handlers<typeof routineRoutes> = {
  listRoutines: ({params, principal}, context) =>
    readCompetition(context, params.competitionId, snapshot =>
      listApparatusRoutines(snapshot, principal.identity, params.apparatusId),
    ),
  listScores: ({params}, context) =>
    runSnapshot(context.database, database =>
      loadScores(database, params.competitionId),
    ),
  listLatestScores: ({params}, context) =>
    readLatestScores(context.database, params.competitionId),
};
