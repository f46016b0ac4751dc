import * as z from 'zod';
import {categoryIdListSchema, ruleChangeSchema} from './categories';
import {
  competitionParamsSchema,
  createTextSchema,
  idSchema,
  MAX_GYMNAST_COUNT,
  MAX_TITLE_LENGTH,
  reasonSchema,
  scoreValueSchema,
  nameSchema,
} from './primitives';
import {programSchema} from './program';
import type {RouteTable} from './route';

export const MAX_TEAM_RANKING_COUNT = 50;
export const MAX_TEAM_COUNT = 1000;
export const MAX_COUNTING_SCORE_COUNT = 20;
export const MAX_TEAM_PENALTY = 100_000;

export const teamErrors = {TEAM_MEMBER_INELIGIBLE: 409} as const;

export const teamRankingDetailsSchema = z.object({
  name: nameSchema,
  categoryIds: categoryIdListSchema,
  countingScoreCount: z.int().min(1).max(MAX_COUNTING_SCORE_COUNT),
});

export const teamDetailsSchema = z.object({
  name: createTextSchema(1, MAX_TITLE_LENGTH),
  /** The whole team. A gymnast who is in another team leaves it. */
  gymnastIds: z.array(idSchema).max(MAX_GYMNAST_COUNT),
});

export const teamPenaltyValueSchema = z.int().min(0).max(MAX_TEAM_PENALTY);

const teamPenaltySchema = z.object({
  penalty: scoreValueSchema.pipe(teamPenaltyValueSchema),
  reason: reasonSchema.optional(),
});

export type TeamRankingDetails = z.output<typeof teamRankingDetailsSchema>;
export type TeamDetails = z.output<typeof teamDetailsSchema>;
export type TeamPenalty = z.output<typeof teamPenaltySchema>;

const teamRankingParamsSchema = competitionParamsSchema.extend({
  teamRankingId: idSchema,
});
const teamParamsSchema = competitionParamsSchema.extend({teamId: idSchema});

export const teamRoutes = {
  addTeamRanking: {
    method: 'POST',
    path: '/competitions/:competitionId/team-rankings',
    summary: 'Add a team ranking that spans one or more categories',
    roles: ['admin'],
    params: competitionParamsSchema,
    body: teamRankingDetailsSchema,
    response: programSchema,
  },
  updateTeamRanking: {
    method: 'PUT',
    path: '/competitions/:competitionId/team-rankings/:teamRankingId',
    summary:
      'Edit a team ranking; gymnasts of a category that it no longer spans leave their teams',
    roles: ['admin'],
    params: teamRankingParamsSchema,
    body: teamRankingDetailsSchema.extend(ruleChangeSchema.shape),
    response: programSchema,
  },
  deleteTeamRanking: {
    method: 'DELETE',
    path: '/competitions/:competitionId/team-rankings/:teamRankingId',
    summary: 'Delete a team ranking and its teams; their gymnasts stay',
    roles: ['admin'],
    params: teamRankingParamsSchema,
    response: programSchema,
  },
  addTeam: {
    method: 'POST',
    path: '/competitions/:competitionId/team-rankings/:teamRankingId/teams',
    summary: 'Add a team with its members',
    roles: ['admin'],
    params: teamRankingParamsSchema,
    body: teamDetailsSchema,
    response: programSchema,
  },
  addClubTeams: {
    method: 'POST',
    path: '/competitions/:competitionId/team-rankings/:teamRankingId/club-teams',
    summary:
      'Put each gymnast who has no team into a team named after her club',
    roles: ['admin'],
    params: teamRankingParamsSchema,
    response: programSchema,
  },
  updateTeam: {
    method: 'PUT',
    path: '/competitions/:competitionId/teams/:teamId',
    summary: "Set a team's name and members",
    roles: ['admin'],
    params: teamParamsSchema,
    body: teamDetailsSchema,
    response: programSchema,
  },
  deleteTeam: {
    method: 'DELETE',
    path: '/competitions/:competitionId/teams/:teamId',
    summary: 'Delete a team; its gymnasts stay',
    roles: ['admin'],
    params: teamParamsSchema,
    response: programSchema,
  },
  setTeamPenalty: {
    method: 'PUT',
    path: '/competitions/:competitionId/teams/:teamId/penalty',
    summary: "Set a team's penalty; 0 removes it",
    roles: ['admin'],
    params: teamParamsSchema,
    body: teamPenaltySchema,
    response: programSchema,
  },
} as const satisfies RouteTable;
