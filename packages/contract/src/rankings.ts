import {ROW_STATUSES, TIE_BREAKS} from '@chalkmark/scoring';
import * as z from 'zod';
import {
  competitionParamsSchema,
  idSchema,
  scoreValueSchema,
  versionSchema,
} from './primitives';
import {ALL_ROLES, type RouteTable} from './route';

const teamApparatusResultSchema = z.object({
  apparatusId: idSchema,
  total: scoreValueSchema,
  members: z.array(
    z.object({
      gymnastId: idSchema,
      total: scoreValueSchema,
      isCounted: z.boolean(),
    }),
  ),
});

/** The wire form of `RankingRow` in the scoring package. */
export const rankingRowSchema = z.object({
  id: idSchema,
  status: z.enum(ROW_STATUSES),
  rank: z.int().nullable(),
  total: scoreValueSchema.nullable(),
  dScore: scoreValueSchema.nullable(),
  eScore: scoreValueSchema.nullable(),
  nsPenalty: scoreValueSchema.nullable(),
  isUnderReview: z.boolean().optional(),
  isTiedWithPrevious: z.boolean().optional(),
  tieBreak: z.enum(TIE_BREAKS).optional(),
  apparatusCount: z.int().optional(),
  attemptTotals: z.array(scoreValueSchema.nullable()).optional(),
  teamResults: z.array(teamApparatusResultSchema).optional(),
});

/** Identifies one state of a ranking. States are ordered by `programVersion`, then by `version`. */
export const rankingVersionSchema = z.object({
  /** A category id or a team ranking id. */
  rankingId: idSchema,
  programVersion: versionSchema,
  version: versionSchema,
});

const rankingSchema = rankingVersionSchema.extend({
  /** True if the results are held back from the requester. `tables` is then empty. */
  isWithheld: z.boolean(),
  /** For a category, the all-around and then each apparatus. For teams, one table. */
  tables: z.array(
    z.object({
      apparatusId: idSchema.nullable(),
      rows: z.array(rankingRowSchema),
    }),
  ),
});

export type RankingVersion = z.output<typeof rankingVersionSchema>;
export type Ranking = z.output<typeof rankingSchema>;

/** Returns a positive number if `a` is newer than `b`. */
export function compareRankingVersions(
  a: RankingVersion,
  b: RankingVersion,
): number {
  return a.programVersion - b.programVersion || a.version - b.version;
}

export const rankingRoutes = {
  getRanking: {
    method: 'GET',
    path: '/competitions/:competitionId/rankings/:rankingId',
    summary: 'Get the tables of a category or of a team ranking',
    roles: ALL_ROLES,
    params: competitionParamsSchema.extend({rankingId: idSchema}),
    response: rankingSchema,
  },
} as const satisfies RouteTable;
