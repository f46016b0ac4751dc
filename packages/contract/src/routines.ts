import {
  FIELD_STATES,
  ROUTINE_OUTCOMES,
  SCORE_STATUSES,
  type Field,
} from '@chalkmark/scoring';
import * as z from 'zod';
import {
  apparatusParamsSchema,
  competitionParamsSchema,
  fieldSchema,
  idSchema,
  integerParamSchema,
  markValueSchema,
  scoreValueSchema,
  timestampSchema,
  versionSchema,
} from './primitives';
import {attemptSchema} from './program';
import type {RouteTable} from './route';

export const routineKeySchema = z.object({
  gymnastId: idSchema,
  apparatusId: idSchema,
  attempt: attemptSchema,
});

export const ROUTINE_PATH =
  '/competitions/:competitionId/routines/:gymnastId/:apparatusId/:attempt';
export const routineParamsSchema = competitionParamsSchema.extend({
  ...routineKeySchema.shape,
  attempt: integerParamSchema.pipe(attemptSchema),
});

const scoreSchema = z.object({
  eDeduction: scoreValueSchema.nullable(),
  eScore: scoreValueSchema.nullable(),
  dScore: scoreValueSchema.nullable(),
  nsPenalty: scoreValueSchema.nullable(),
  total: scoreValueSchema,
});

/** A routine's derived result. `version` rises with every change to the routine. */
export const routineScoreSchema = routineKeySchema.extend({
  version: versionSchema,
  status: z.enum(SCORE_STATUSES),
  outcome: z.enum(ROUTINE_OUTCOMES),
  isUnderReview: z.boolean(),
  score: scoreSchema.nullable(),
  updatedAt: timestampSchema,
});

export const fieldEntrySchema = z.object({
  /** A mark is accepted only if it names the current revision. */
  revision: versionSchema,
  state: z.enum(FIELD_STATES),
  /** Null if the field is empty, or is another judge's and the routine is incomplete. */
  value: markValueSchema.nullable(),
  /** The judge's request to unlock the sent mark. Granting it sets `state` to `unlocked`. */
  unlockRequest: z.enum(['open', 'denied']).optional(),
});

export const routineSchema = routineScoreSchema.extend({
  /** The panel that scores this routine. Null while it has no marks, when the category's panel applies. */
  panelFields: z.array(fieldSchema).nullable(),
  fields: z.partialRecord(fieldSchema, fieldEntrySchema),
});

export type RoutineScore = z.output<typeof routineScoreSchema>;
export type FieldEntry = z.output<typeof fieldEntrySchema>;
export type FieldEntries = Partial<Record<Field, FieldEntry>>;
export type Routine = z.output<typeof routineSchema>;

const EMPTY_FIELD_ENTRY: FieldEntry = {
  revision: 0,
  state: 'empty',
  value: null,
};

export function getFieldEntry(
  routine: {fields: FieldEntries} | undefined,
  field: Field,
): FieldEntry {
  return routine?.fields[field] ?? EMPTY_FIELD_ENTRY;
}

/** Lists omit routines that were never touched. Those are `notStarted`, with every field at revision 0. */
export const routineRoutes = {
  listRoutines: {
    method: 'GET',
    path: '/competitions/:competitionId/apparatus/:apparatusId/routines',
    summary: 'List the routines on one apparatus with the state of each field',
    roles: ['admin', 'judge', 'panelHead'],
    params: apparatusParamsSchema,
    response: z.array(routineSchema),
  },
  listScores: {
    method: 'GET',
    path: '/competitions/:competitionId/scores',
    summary: 'List the score and status of every started routine',
    roles: ['admin'],
    params: competitionParamsSchema,
    response: z.array(routineScoreSchema),
  },
  listLatestScores: {
    method: 'GET',
    path: '/competitions/:competitionId/scores/latest',
    summary:
      'List the latest complete score on each apparatus, outside held-back categories',
    roles: ['admin', 'viewer'],
    params: competitionParamsSchema,
    response: z.array(routineScoreSchema),
  },
} as const satisfies RouteTable;
