import type {exportRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';
import {readCompetition} from '../program/readCompetition';
import {loadIssuedPasses} from './loadIssuedPasses';
import {runExport} from './runExport';

export const exportHandlers: Handlers<typeof exportRoutes> = {
  exportResults: ({params, query}, context) =>
    runExport(context, {kind: 'results', ...params, ...query}),
  exportMarks: ({params, query}, context) =>
    runExport(context, {kind: 'marks', ...params, ...query}),
  exportAuditLog: ({params, query}, context) =>
    runExport(context, {kind: 'auditLog', ...params, ...query}),
  exportSignOffSheets: ({params, query}, context) =>
    runExport(context, {kind: 'signOffSheets', ...params, ...query}),
  exportStartOrder: ({params, query}, context) =>
    runExport(context, {kind: 'startOrder', ...params, ...query}),
  exportScoreSlips: ({params, query}, context) =>
    runExport(context, {kind: 'scoreSlips', ...params, ...query}),
  exportDiplomas: ({params, query}, context) =>
    runExport(context, {kind: 'diplomas', ...params, ...query}),
  exportPassSlips: async ({params, body}, context) => {
    const passes = await readCompetition(
      context,
      params.competitionId,
      snapshot => loadIssuedPasses(snapshot, body.passes),
    );
    return runExport(context, {kind: 'passSlips', ...params, ...body, passes});
  },
};
