import type {auditRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';
import {readCompetition} from '../program/readCompetition';
import {loadJudgeReport} from './judgeReport';
import {loadAuditPage} from './loadAuditEntries';

export const auditHandlers: Handlers<typeof auditRoutes> = {
  listAuditEntries: ({params, query}, context) =>
    readCompetition(context, params.competitionId, snapshot =>
      loadAuditPage(snapshot, query),
    ),
  getJudgeReport: ({params}, context) =>
    readCompetition(context, params.competitionId, loadJudgeReport),
};
