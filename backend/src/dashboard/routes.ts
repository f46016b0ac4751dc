import {EMPTY_RESPONSE, type dashboardRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';
import {
  getCompetitionScope,
  runCompetitionTransaction,
} from '../program/competitionTransaction';
import {readCompetition} from '../program/readCompetition';
import {loadDashboard} from './loadDashboard';
import {loadRoutineDetail} from './loadRoutineDetail';
import {loadScorePreview} from './loadScorePreview';
import {dismissRejectedMark} from './rejectedMarks';

export const dashboardHandlers: Handlers<typeof dashboardRoutes> = {
  getDashboard: ({params}, context) =>
    readCompetition(context, params.competitionId, snapshot =>
      loadDashboard(snapshot, context.clock.getNow()),
    ),
  getScorePreview: ({params}, context) =>
    readCompetition(context, params.competitionId, loadScorePreview),
  dismissRejectedMark: async (request, context) => {
    await runCompetitionTransaction(
      context,
      getCompetitionScope(request),
      'shared',
      transaction => dismissRejectedMark(transaction, request.params.markId),
    );
    return EMPTY_RESPONSE;
  },
  getRoutineDetail: ({params, principal}, context) =>
    readCompetition(context, params.competitionId, snapshot =>
      loadRoutineDetail(snapshot, principal.identity, params),
    ),
};
