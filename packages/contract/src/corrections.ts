import {FIELDS, ROUTINE_OUTCOMES} from '@chalkmark/scoring';
import * as z from 'zod';
import {
  checkMarkValue,
  fieldSchema,
  markValueSchema,
  reasonSchema,
  versionSchema,
} from './primitives';
import type {RouteTable} from './route';
import {
  ROUTINE_PATH,
  routineKeySchema,
  routineParamsSchema,
  routineSchema,
} from './routines';

export const DISPUTE_RESOLUTIONS = ['upheld', 'rejected'] as const;

/** Naming the revision makes a repeated or late request fail instead of changing a newer mark. */
const fieldRevisionSchema = z.object({
  field: fieldSchema,
  revision: versionSchema,
});
const fieldCorrectionSchema = fieldRevisionSchema.extend({
  reason: reasonSchema,
});

const enteredMarksSchema = z.object({
  marks: z
    .array(
      fieldRevisionSchema
        .extend({
          value: markValueSchema,
          /** A judge's mark does not raise the revision, so replacing a sent mark must be requested explicitly. */
          shouldReplace: z.boolean().optional(),
        })
        .superRefine(checkMarkValue),
    )
    .min(1)
    .max(FIELDS.length)
    .refine(
      marks => new Set(marks.map(mark => mark.field)).size === marks.length,
      'each field may occur once',
    ),
  reason: reasonSchema,
});

const markTransferSchema = z.object({
  /** The source routine's version, so that a repeated request does not swap back. */
  version: versionSchema,
  target: routineKeySchema,
  reason: reasonSchema,
});

const outcomeChangeSchema = z.object({
  outcome: z.enum(ROUTINE_OUTCOMES),
  reason: reasonSchema.optional(),
});
const unlockRequestSchema = fieldRevisionSchema.extend({
  reason: reasonSchema.optional(),
});
const disputeResolutionSchema = z.object({
  resolution: z.enum(DISPUTE_RESOLUTIONS),
  reason: reasonSchema,
});

export type FieldRevision = z.output<typeof fieldRevisionSchema>;
export type FieldCorrection = z.output<typeof fieldCorrectionSchema>;
export type EnteredMarks = z.output<typeof enteredMarksSchema>;
export type MarkTransfer = z.output<typeof markTransferSchema>;
export type OutcomeChange = z.output<typeof outcomeChangeSchema>;
export type UnlockRequest = z.output<typeof unlockRequestSchema>;
export type DisputeResolution = z.output<typeof disputeResolutionSchema>;

export const correctionErrors = {
  FIELD_NOT_SENT: 409,
  ROUTINE_HAS_NO_MARKS: 409,
  TARGET_HAS_MARKS: 409,
  ALREADY_DISPUTED: 409,
  NOT_DISPUTED: 409,
  NO_OPEN_UNLOCK_REQUEST: 409,
} as const;

const routineAction = {
  method: 'POST',
  params: routineParamsSchema,
  response: routineSchema,
} as const;

export const correctionRoutes = {
  unlockField: {
    ...routineAction,
    path: `${ROUTINE_PATH}/unlock`,
    summary: 'Unlock a sent field so that its judge can send it again',
    roles: ['admin', 'panelHead'],
    body: fieldCorrectionSchema,
  },
  voidMark: {
    ...routineAction,
    path: `${ROUTINE_PATH}/void`,
    summary: 'Void a mark and empty its field',
    roles: ['admin'],
    body: fieldCorrectionSchema,
  },
  enterMarks: {
    ...routineAction,
    path: `${ROUTINE_PATH}/marks`,
    summary: 'Enter or correct marks as an administrator',
    roles: ['admin'],
    body: enteredMarksSchema,
  },
  moveMarks: {
    ...routineAction,
    path: `${ROUTINE_PATH}/move`,
    summary: "Move a routine's marks to a routine that has none",
    roles: ['admin'],
    body: markTransferSchema,
  },
  swapMarks: {
    ...routineAction,
    path: `${ROUTINE_PATH}/swap`,
    summary: 'Swap the marks of two routines',
    roles: ['admin'],
    body: markTransferSchema,
  },
  setOutcome: {
    ...routineAction,
    path: `${ROUTINE_PATH}/outcome`,
    summary: 'Set a routine to zero or did not start, or back to judged',
    roles: ['admin', 'panelHead'],
    body: outcomeChangeSchema,
  },
  openDispute: {
    ...routineAction,
    path: `${ROUTINE_PATH}/dispute`,
    summary: 'Mark a routine as disputed',
    roles: ['admin', 'panelHead'],
    body: z.object({reason: reasonSchema}),
  },
  resolveDispute: {
    ...routineAction,
    path: `${ROUTINE_PATH}/dispute/resolution`,
    summary: 'End a dispute as upheld or rejected',
    roles: ['admin'],
    body: disputeResolutionSchema,
  },
  requestUnlock: {
    ...routineAction,
    path: `${ROUTINE_PATH}/unlock-request`,
    summary: 'Ask for one of your sent fields to be unlocked',
    roles: ['judge', 'panelHead'],
    body: unlockRequestSchema,
  },
  denyUnlockRequest: {
    ...routineAction,
    path: `${ROUTINE_PATH}/unlock-request/denial`,
    summary: 'Deny an unlock request',
    roles: ['admin', 'panelHead'],
    body: unlockRequestSchema,
  },
} as const satisfies RouteTable;
