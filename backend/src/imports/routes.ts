import type {importRoutes} from '@chalkmark/contract';
import {ApiError} from '../http/ApiError';
import type {Handlers} from '../http/handlerTypes';
import {createProgramHandler} from '../program/createProgramHandler';
import {importStartList} from './importStartList';
import {listImports} from './listImports';
import {undoImport} from './undoImport';

export const importHandlers: Handlers<typeof importRoutes> = {
  readStartList: async ({body}, {workerPool}) => {
    const result = await workerPool.runTask('readStartListSource', body);
    if ('rejection' in result) {
      const {code, message, rowNumber} = result.rejection;
      throw new ApiError(
        code,
        message,
        rowNumber ? {details: {rowNumber}} : {},
      );
    }
    return result.sheets;
  },
  importStartList: createProgramHandler((transaction, {body}) =>
    importStartList(transaction, body),
  ),
  listImports: ({params}, {database}) =>
    listImports(database, params.competitionId),
  undoImport: createProgramHandler((transaction, {params}) =>
    undoImport(transaction, params.importId),
  ),
};
