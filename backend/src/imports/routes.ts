import type {importRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';
import {createProgramHandler} from '../program/createProgramHandler';
import {importStartList} from './importStartList';
import {listImports} from './listImports';
import {undoImport} from './undoImport';

export const importHandlers: Handlers<typeof importRoutes> = {
  readStartList: ({body}, {workerPool}) =>
    workerPool.runTask('readStartListSource', body),
  importStartList: createProgramHandler((transaction, {body}) =>
    importStartList(transaction, body),
  ),
  listImports: ({params}, {database}) =>
    listImports(database, params.competitionId),
  undoImport: createProgramHandler((transaction, {params}) =>
    undoImport(transaction, params.importId),
  ),
};
