import {EMPTY_RESPONSE, type competitionRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';
import {getCompetitionScope} from '../program/competitionTransaction';
import {createCompetition} from './createCompetition';
import {deleteCompetition} from './deleteCompetition';
import {
  closeCompetition,
  reopenCompetition,
  startCompetition,
} from './lifecycle';
import {listCompetitions} from './listCompetitions';
import {listTimeZones} from './timeZones';
import {updateCompetition} from './updateCompetition';

export const competitionHandlers: Handlers<typeof competitionRoutes> = {
  listCompetitions: ({principal}, context) =>
    listCompetitions(context.database, principal.clubId),
  listTimeZones: async () => listTimeZones(),
  createCompetition: ({principal, body}, context) =>
    createCompetition(context, principal, body),
  updateCompetition: (request, context) =>
    updateCompetition(context, getCompetitionScope(request), request.body),
  deleteCompetition: async (request, context) => {
    await deleteCompetition(context, getCompetitionScope(request));
    return EMPTY_RESPONSE;
  },
  startCompetition: (request, context) =>
    startCompetition(context, getCompetitionScope(request)),
  closeCompetition: (request, context) =>
    closeCompetition(context, getCompetitionScope(request)),
  reopenCompetition: (request, context) =>
    reopenCompetition(
      context,
      getCompetitionScope(request),
      request.body.reason,
    ),
};
