import * as z from 'zod';
import {idSchema, localTimeSchema, versionSchema} from './primitives';
import {rankingRowSchema, rankingVersionSchema} from './rankings';
import {routineSchema, routineScoreSchema} from './routines';

export const SOCKET_PATH = '/live';
export const HEARTBEAT_INTERVAL_MS = 3000;
/** Either side drops a socket that has been silent for this long. */
export const HEARTBEAT_TIMEOUT_MS = 9000;
/** The session is no longer valid. The close reason is the error code. */
export const CLOSE_CODE_UNAUTHORIZED = 4401;
/** The session may not read the competition. */
export const CLOSE_CODE_FORBIDDEN = 4403;

/** The only message that a client sends, once per socket. */
export const subscribeMessageSchema = z.object({
  type: z.literal('subscribe'),
  token: z.string().max(200),
  competitionId: idSchema,
});

const rankingChangedSchema = rankingVersionSchema.extend({
  type: z.literal('ranking.changed'),
  /** Null if the change is too large for an event. The client then refetches the ranking. */
  tables: z
    .array(
      z.object({
        apparatusId: idSchema.nullable(),
        changes: z.array(z.object({index: z.int(), row: rankingRowSchema})),
      }),
    )
    .nullable(),
});

export const liveEventSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('score.updated'), score: routineScoreSchema}),
  z.object({type: z.literal('mark.state'), routine: routineSchema}),
  rankingChangedSchema,
  z.object({type: z.literal('pass.revoked')}),
  z.object({type: z.literal('program.changed'), programVersion: versionSchema}),
  z.object({type: z.literal('dashboard.changed')}),
  z.object({
    type: z.literal('export.progress'),
    exportId: idSchema,
    percentage: z.int().min(0).max(100),
  }),
  z.object({
    type: z.literal('subscribed'),
    programVersion: versionSchema,
    localTime: localTimeSchema,
  }),
  z.object({type: z.literal('heartbeat')}),
]);

/** One server message holds the events of one transaction. */
export const liveMessageSchema = z.array(liveEventSchema);

export type SubscribeMessage = z.output<typeof subscribeMessageSchema>;
export type RankingChangedEvent = z.output<typeof rankingChangedSchema>;
export type LiveEvent = z.output<typeof liveEventSchema>;
export type EncodedLiveEvent = z.input<typeof liveEventSchema>;
