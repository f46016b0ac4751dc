import {
  ALL_AROUND_ATTEMPTS,
  ATTEMPT_METHODS,
  FIELDS,
  isEField,
  MISSED_APPARATUS_RULES,
  THREE_JUDGE_METHODS,
  TIE_RULES,
} from '@chalkmark/scoring';
import * as z from 'zod';
import {
  competitionParamsSchema,
  createTextSchema,
  dateSchema,
  fieldSchema,
  idSchema,
  markValueSchema,
  MAX_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  nameSchema,
  scoreValueSchema,
  versionSchema,
} from './primitives';
import {ALL_ROLES, type RouteTable} from './route';

export const COMPETITION_STATUSES = ['draft', 'live', 'closed'] as const;

export const competitionSchema = z.object({
  id: idSchema,
  name: z.string(),
  venue: z.string(),
  startDate: dateSchema,
  endDate: dateSchema,
  timeZone: z.string(),
  code: z.string(),
  status: z.enum(COMPETITION_STATUSES),
  /** The panel head sees a flag when the counting E marks differ by more than this. */
  spreadThreshold: markValueSchema,
  /** True if the owner requested deletion while it was live. Closing it anonymises it. */
  isAnonymisationPending: z.boolean(),
  isAnonymised: z.boolean(),
});

export const ruleSetSchema = z.object({
  threeJudgeMethod: z.enum(THREE_JUDGE_METHODS),
  tieRule: z.enum(TIE_RULES),
  attemptMethod: z.enum(ATTEMPT_METHODS),
  allAroundAttempt: z.enum(ALL_AROUND_ATTEMPTS),
  missedApparatus: z.enum(MISSED_APPARATUS_RULES),
});

/** A set of fields, normalised to the order of `FIELDS`. */
export const fieldListSchema = z
  .array(fieldSchema)
  .max(FIELDS.length)
  .overwrite(fields => FIELDS.filter(field => fields.includes(field)));

export const attemptSchema = z.int().min(1).max(2);

export const panelSchema = z.object({
  apparatusId: idSchema,
  fields: fieldListSchema.refine(
    fields => fields.includes('D') && fields.some(isEField),
    'fields must include D and at least one E field',
  ),
  attemptCount: attemptSchema,
});

export const panelSettingsSchema = panelSchema.omit({apparatusId: true});

export const apparatusSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** The settings that were chosen before any category existed. Read them with `getDefaultPanel`. */
  defaultPanel: panelSettingsSchema.nullish(),
});

export const categorySchema = z.object({
  id: idSchema,
  name: z.string(),
  ruleSet: ruleSetSchema,
  /** In the category's apparatus order. */
  panels: z.array(panelSchema),
  isFinal: z.boolean(),
  isHeldBack: z.boolean(),
});

/** The rules for a gymnast's typed or imported details. */
export const gymnastDetailsSchema = z.object({
  startNo: z.int().min(1).max(99_999),
  firstName: createTextSchema(0, MAX_NAME_LENGTH),
  lastName: nameSchema,
  clubName: createTextSchema(0, MAX_TITLE_LENGTH),
  birthYear: z.int().min(1900).max(2100).nullable(),
});

/** Names and club are empty if the gymnast is erased, or hidden from the requesting viewer. A hidden gymnast's `startNo` is 0. */
export const gymnastSchema = z.object({
  id: idSchema,
  categoryId: idSchema,
  startNo: z.int(),
  firstName: z.string(),
  lastName: z.string(),
  clubName: z.string(),
  /** Only administrators receive it. */
  birthYear: z.int().nullable(),
  squadId: idSchema.nullable(),
  teamId: idSchema.nullable(),
  isWithdrawn: z.boolean(),
  isGuest: z.boolean(),
  isHidden: z.boolean(),
});

export const squadSchema = z.object({
  id: idSchema,
  name: z.string(),
  firstApparatusId: idSchema.nullable(),
});

export const roundSchema = z.object({
  id: idSchema,
  name: z.string(),
  date: dateSchema,
  /** HH:mm in the competition's time zone. */
  startTime: z.iso.time({precision: -1}).nullable(),
  isStartOrderRotated: z.boolean(),
  squads: z.array(squadSchema),
});

export const teamSchema = z.object({
  id: idSchema,
  name: z.string(),
  penalty: scoreValueSchema,
});

export const teamRankingSchema = z.object({
  id: idSchema,
  name: z.string(),
  countingScoreCount: z.int(),
  categoryIds: z.array(idSchema),
  teams: z.array(teamSchema),
});

/** A competition's whole set-up at one version. Every list is in display order, and `gymnasts` in start order. */
export const programSchema = z.object({
  version: versionSchema,
  competition: competitionSchema,
  apparatus: z.array(apparatusSchema),
  categories: z.array(categorySchema),
  gymnasts: z.array(gymnastSchema),
  rounds: z.array(roundSchema),
  teamRankings: z.array(teamRankingSchema),
});

export type Competition = z.output<typeof competitionSchema>;
export type CompetitionStatus = Competition['status'];
export type Apparatus = z.output<typeof apparatusSchema>;
export type Category = z.output<typeof categorySchema>;
export type GymnastDetails = z.output<typeof gymnastDetailsSchema>;
export type Gymnast = z.output<typeof gymnastSchema>;
export type Squad = z.output<typeof squadSchema>;
export type Round = z.output<typeof roundSchema>;
export type Team = z.output<typeof teamSchema>;
export type TeamRanking = z.output<typeof teamRankingSchema>;
export type Program = z.output<typeof programSchema>;

export const programRoutes = {
  getProgram: {
    method: 'GET',
    path: '/competitions/:competitionId',
    summary:
      'Get a competition with its apparatus, categories, gymnasts, rounds and teams',
    roles: ALL_ROLES,
    params: competitionParamsSchema,
    response: programSchema,
  },
} as const satisfies RouteTable;
