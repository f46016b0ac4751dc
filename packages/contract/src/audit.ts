import * as z from 'zod';
import {AUDIT_ACTIONS} from './auditActions';
import {
  competitionParamsSchema,
  fieldSchema,
  idSchema,
  integerParamSchema,
  scoreValueSchema,
  timestampSchema,
} from './primitives';
import {ALL_ROLES, type RouteTable} from './route';

export const AUDIT_PAGE_SIZE = 100;

/** `name` is an administrator's name or a pass's label. It is empty once she has been deleted or erased. */
export const actorSchema = z.object({
  role: z.enum(ALL_ROLES),
  name: z.string(),
});

export const auditEntrySchema = z.object({
  id: z.int(),
  at: timestampSchema,
  /** The device's clock, for `markQueued`. */
  deviceTime: timestampSchema.nullable(),
  action: z.enum(AUDIT_ACTIONS),
  /** Null if the server acted by itself. */
  actor: actorSchema.nullable(),
  /** The current name of the gymnast, category, pass or other record. Null if it no longer exists. */
  targetName: z.string().nullable(),
  gymnastId: idSchema.nullable(),
  apparatusId: idSchema.nullable(),
  attempt: z.int().nullable(),
  field: fieldSchema.nullable(),
  valueBefore: z.string().nullable(),
  valueAfter: z.string().nullable(),
  reason: z.string().nullable(),
});

const auditFilterSchema = z.object({
  gymnastId: idSchema.optional(),
  /** Matches what the pass did, what was done to it, and corrections of its marks. */
  passId: idSchema.optional(),
  action: z.enum(AUDIT_ACTIONS).optional(),
});

const auditPageSchema = z.object({
  entries: z.array(auditEntrySchema),
  /** The `beforeId` of the next page, or null on the last page. */
  nextBeforeId: z.int().nullable(),
});

/** One pass's marks in one E field. A positive distance is a larger deduction than the panel's. */
const judgeReportRowSchema = z.object({
  passId: idSchema,
  judge: actorSchema,
  apparatusId: idSchema,
  field: fieldSchema,
  routineCount: z.int(),
  meanSignedDistance: scoreValueSchema.nullable(),
  meanAbsoluteDistance: scoreValueSchema.nullable(),
  droppedHighCount: z.int(),
  droppedLowCount: z.int(),
  correctionCount: z.int(),
});

export type Actor = z.output<typeof actorSchema>;
export type AuditEntry = z.output<typeof auditEntrySchema>;
export type AuditFilter = z.output<typeof auditFilterSchema>;
export type AuditPage = z.output<typeof auditPageSchema>;
export type JudgeReportRow = z.output<typeof judgeReportRowSchema>;

export const auditRoutes = {
  listAuditEntries: {
    method: 'GET',
    path: '/competitions/:competitionId/audit-entries',
    summary: 'List one page of the audit log, newest first',
    roles: ['admin'],
    params: competitionParamsSchema,
    query: auditFilterSchema.extend({beforeId: integerParamSchema.optional()}),
    response: auditPageSchema,
  },
  getJudgeReport: {
    method: 'GET',
    path: '/competitions/:competitionId/judge-report',
    summary: "Compare each E judge's marks with her panel's results",
    roles: ['admin'],
    params: competitionParamsSchema,
    response: z.array(judgeReportRowSchema),
  },
} as const satisfies RouteTable;
