import * as z from 'zod';
import {actorSchema, auditEntrySchema} from './audit';
import {errorCodeSchema} from './errors';
import {
  competitionParamsSchema,
  dateSchema,
  emptyResponseSchema,
  fieldSchema,
  idSchema,
  markValueSchema,
  timestampSchema,
} from './primitives';
import type {RouteTable} from './route';
import {
  fieldEntrySchema,
  ROUTINE_PATH,
  routineKeySchema,
  routineParamsSchema,
  routineScoreSchema,
} from './routines';

/** Enough rows to fill the tallest screen. */
export const PREVIEW_GYMNAST_COUNT = 30;

const openItemSchema = routineKeySchema.extend({
  id: idSchema,
  actor: actorSchema,
  at: timestampSchema,
});
const openDisputeSchema = openItemSchema.extend({
  reason: z.string().nullable(),
});
const openUnlockRequestSchema = openDisputeSchema.extend({
  field: fieldSchema,
  currentEntry: fieldEntrySchema,
});
const rejectedMarkSchema = openItemSchema.extend({
  field: fieldSchema,
  currentEntry: fieldEntrySchema,
  value: markValueSchema,
  errorCode: errorCodeSchema,
});

/** Every list is oldest first. */
const dashboardSchema = z.object({
  /** In the competition's time zone. */
  today: dateSchema,
  disputes: z.array(openDisputeSchema),
  unlockRequests: z.array(openUnlockRequestSchema),
  rejectedMarks: z.array(rejectedMarkSchema),
});

const routineDetailSchema = z.object({
  /** The origin of each field's current mark. */
  marks: z.array(
    z.object({
      field: fieldSchema,
      value: markValueSchema,
      actor: actorSchema,
      clientCreatedAt: timestampSchema,
      serverReceivedAt: timestampSchema,
    }),
  ),
  /** Newest first. */
  history: z.array(auditEntrySchema),
});

export type Dashboard = z.output<typeof dashboardSchema>;
export type OpenDispute = z.output<typeof openDisputeSchema>;
export type OpenUnlockRequest = z.output<typeof openUnlockRequestSchema>;
export type RejectedMark = z.output<typeof rejectedMarkSchema>;
export type RoutineDetail = z.output<typeof routineDetailSchema>;

export function countOpenItems(dashboard: Dashboard): number {
  return (
    dashboard.disputes.length +
    dashboard.unlockRequests.length +
    dashboard.rejectedMarks.length
  );
}

export const dashboardRoutes = {
  getDashboard: {
    method: 'GET',
    path: '/competitions/:competitionId/dashboard',
    summary: 'List the open disputes, unlock requests and rejected marks',
    roles: ['admin'],
    params: competitionParamsSchema,
    response: dashboardSchema,
  },
  getScorePreview: {
    method: 'GET',
    path: '/competitions/:competitionId/scores/preview',
    summary:
      'List the scores of the first gymnasts, by category and start order',
    roles: ['admin'],
    params: competitionParamsSchema,
    response: z.object({
      gymnastIds: z.array(idSchema),
      scores: z.array(routineScoreSchema),
    }),
  },
  dismissRejectedMark: {
    method: 'POST',
    path: '/competitions/:competitionId/rejected-marks/:markId/dismissal',
    summary: 'Take a rejected mark off the dashboard',
    roles: ['admin'],
    params: competitionParamsSchema.extend({markId: idSchema}),
    response: emptyResponseSchema,
  },
  getRoutineDetail: {
    method: 'GET',
    path: ROUTINE_PATH,
    summary: "Get the judge and times of a routine's marks, and its history",
    roles: ['admin', 'panelHead'],
    params: routineParamsSchema,
    response: routineDetailSchema,
  },
} as const satisfies RouteTable;
