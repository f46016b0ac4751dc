import type {teamRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';
import {createProgramHandler} from '../program/createProgramHandler';
import {
  addTeamRanking,
  deleteTeamRanking,
  updateTeamRanking,
} from './teamRankings';
import {
  addClubTeams,
  addTeam,
  deleteTeam,
  setTeamPenalty,
  updateTeam,
} from './teams';

export const teamHandlers: Handlers<typeof teamRoutes> = {
  addTeamRanking: createProgramHandler((transaction, {body}) =>
    addTeamRanking(transaction, body),
  ),
  updateTeamRanking: createProgramHandler((transaction, {params, body}) =>
    updateTeamRanking(transaction, params.teamRankingId, body),
  ),
  deleteTeamRanking: createProgramHandler((transaction, {params}) =>
    deleteTeamRanking(transaction, params.teamRankingId),
  ),
  addTeam: createProgramHandler((transaction, {params, body}) =>
    addTeam(transaction, params.teamRankingId, body),
  ),
  addClubTeams: createProgramHandler((transaction, {params}) =>
    addClubTeams(transaction, params.teamRankingId),
  ),
  updateTeam: createProgramHandler((transaction, {params, body}) =>
    updateTeam(transaction, params.teamId, body),
  ),
  deleteTeam: createProgramHandler((transaction, {params}) =>
    deleteTeam(transaction, params.teamId),
  ),
  setTeamPenalty: createProgramHandler((transaction, {params, body}) =>
    setTeamPenalty(transaction, params.teamId, body),
  ),
};
