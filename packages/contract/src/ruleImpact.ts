import * as z from 'zod';
import {idSchema, scoreValueSchema} from './primitives';
import {routineKeySchema} from './routines';

/** The scores and ranks that a change of rules would move. */
export const ruleImpactSchema = z.object({
  scores: z.array(
    routineKeySchema.extend({
      totalBefore: scoreValueSchema.nullable(),
      totalAfter: scoreValueSchema.nullable(),
    }),
  ),
  ranks: z.array(
    z.object({
      /** A gymnast id or a team id. */
      id: idSchema,
      apparatusId: idSchema.nullable(),
      rankBefore: z.int().nullable(),
      rankAfter: z.int().nullable(),
      totalBefore: scoreValueSchema.nullable(),
      totalAfter: scoreValueSchema.nullable(),
    }),
  ),
});

export type RuleImpact = z.output<typeof ruleImpactSchema>;
