import type {passRoutes} from '@chalkmark/contract';
import {uniq} from 'es-toolkit';
import type {Handlers} from '../http/handlerTypes';
import {
  getCompetitionScope,
  runCompetitionTransaction,
} from '../program/competitionTransaction';
import {readCompetition} from '../program/readCompetition';
import {issuePasswords} from './issuePasswords';
import {
  insertPass,
  replacePassword,
  revokePass,
  updatePass,
} from './passChanges';
import {listPasses} from './passRows';

export const passHandlers: Handlers<typeof passRoutes> = {
  listPasses: ({params}, context) =>
    readCompetition(context, params.competitionId, snapshot =>
      listPasses({...snapshot, now: context.clock.getNow()}),
    ),
  createPasses: (request, context) =>
    issuePasswords(
      context,
      getCompetitionScope(request),
      request.body.passes,
      insertPass,
    ),
  resetPassPasswords: (request, context) =>
    issuePasswords(
      context,
      getCompetitionScope(request),
      uniq(request.body.passIds),
      replacePassword,
    ),
  updatePass: (request, context) =>
    runCompetitionTransaction(
      context,
      getCompetitionScope(request),
      'exclusive',
      transaction =>
        updatePass(transaction, request.params.passId, request.body),
    ),
  revokePass: (request, context) =>
    runCompetitionTransaction(
      context,
      getCompetitionScope(request),
      'exclusive',
      transaction => revokePass(transaction, request.params.passId),
    ),
};
