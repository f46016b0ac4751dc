import type {programRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';
import {readProgram} from './readCompetition';
import {redactProgram} from './redactProgram';

export const programHandlers: Handlers<typeof programRoutes> = {
  getProgram: async ({params, principal}, context) =>
    redactProgram(
      await readProgram(context, params.competitionId),
      principal.identity.role,
    ),
};
