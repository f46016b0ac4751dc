import {EMPTY_RESPONSE, type deletionRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';
import {getCompetitionScope} from '../program/competitionTransaction';
import {anonymiseClosedCompetition} from './anonymiseCompetition';
import {runCleanupStep} from './cleanupJob';
import {eraseGymnast} from './eraseGymnast';
import {erasePass} from './erasePass';
import {finishAdminDeletion} from './finishAdminDeletion';
import {
  listOwnedCompetitions,
  requestAdminDeletion,
} from './requestAdminDeletion';

export const deletionHandlers: Handlers<typeof deletionRoutes> = {
  previewAccountDeletion: ({principal}, {database}) =>
    listOwnedCompetitions(database, principal.identity.id),
  requestAccountDeletion: async ({principal, body}, context) => {
    const {id, role} = principal.identity;
    if (role === 'admin') {
      await requestAdminDeletion(context, principal, body.transfers ?? []);
      await runCleanupStep(context, () => finishAdminDeletion(context, id));
    } else {
      await erasePass(context, principal);
    }
    return EMPTY_RESPONSE;
  },
  eraseGymnast: (request, context) =>
    eraseGymnast(
      context,
      getCompetitionScope(request),
      request.params.gymnastId,
    ),
  anonymiseCompetition: (request, context) =>
    anonymiseClosedCompetition(context, getCompetitionScope(request)),
};
