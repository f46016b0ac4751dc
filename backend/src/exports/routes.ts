import type {exportRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';
import {
  loadAuditBatches,
  loadMarkBatches,
  loadScoreBatches,
} from './loadBatches';
import {loadIssuedPasses} from './loadIssuedPasses';
import {runExport} from './runExport';

export const exportHandlers: Handlers<typeof exportRoutes> = {
  exportResults: ({params, query}, context) =>
    runExport(
      context,
      {...params, ...query},
      {
        load: async snapshot => ({
          format: query.format ?? 'csv',
          scores: await loadScoreBatches(snapshot, query),
        }),
        render: job => context.workerPool.runTask('renderResults', job),
      },
    ),

  exportMarks: ({params, query}, context) =>
    runExport(
      context,
      {...params, ...query},
      {
        load: async snapshot => ({
          format: query.format ?? 'csv',
          scores: await loadScoreBatches(snapshot, query),
          marks: await loadMarkBatches(snapshot, query),
        }),
        render: job => context.workerPool.runTask('renderMarks', job),
      },
    ),

  exportAuditLog: ({params, query}, context) =>
    runExport(
      context,
      {...params, ...query},
      {
        load: async snapshot => ({
          format: query.format ?? 'csv',
          entries: await loadAuditBatches(snapshot),
        }),
        render: job => context.workerPool.runTask('renderAuditLog', job),
      },
    ),

  exportSignOffSheets: ({params, query}, context) =>
    runExport(
      context,
      {...params, ...query},
      {
        load: async snapshot => ({
          scores: await loadScoreBatches(snapshot, query),
          marks: await loadMarkBatches(snapshot, query),
        }),
        render: job => context.workerPool.runTask('renderSignOffSheets', job),
      },
    ),

  exportStartOrder: ({params, query}, context) =>
    runExport(
      context,
      {...params, ...query},
      {
        load: async () => ({}),
        render: job => context.workerPool.runTask('renderStartOrder', job),
      },
    ),

  exportScoreSlips: ({params, query}, context) =>
    runExport(
      context,
      {...params, ...query},
      {
        load: async () => ({}),
        render: job => context.workerPool.runTask('renderScoreSlips', job),
      },
    ),

  exportDiplomas: ({params, query}, context) =>
    runExport(
      context,
      {...params, ...query},
      {
        load: async snapshot => ({
          maxRank: query.maxRank,
          scores: await loadScoreBatches(snapshot, query),
        }),
        render: job => context.workerPool.runTask('renderDiplomas', job),
      },
    ),

  exportPassSlips: ({params, body}, context) =>
    runExport(
      context,
      {...params, language: body.language},
      {
        load: async snapshot => ({
          serverUrl: body.serverUrl,
          passes: await loadIssuedPasses(snapshot, body.passes),
        }),
        render: job => context.workerPool.runTask('renderPassSlips', job),
      },
    ),
};
