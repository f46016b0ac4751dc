import {identitySchema} from '@chalkmark/contract';
import {FIELDS} from '@chalkmark/scoring';
import * as z from 'zod';

/** The version of the stored format. A change to these schemas needs a new version and a migration in `readStoredProfile`. */
export const PROFILE_FORMAT_VERSION = 1;

const queuedMarkSchema = z.object({
  id: z.string(),
  gymnastId: z.string(),
  apparatusId: z.string(),
  attempt: z.int(),
  field: z.enum(FIELDS),
  /** In thousandths. */
  value: z.int(),
  revision: z.int(),
  clientCreatedAt: z.string(),
  /** With `apparatusName`, lets the mark be read out after sign-out, when no names are stored. */
  startNo: z.int(),
  apparatusName: z.string(),
  /** A `storing` mark is neither shown nor sent until its write has succeeded. */
  status: z.enum(['storing', 'queued', 'rejected']),
  /** Once true, the server may hold the mark, so it can no longer be edited. */
  isAttempted: z.boolean(),
  /** True if the mark could not be sent at once. */
  wasQueued: z.boolean(),
  /** Why the server rejected the mark. */
  errorCode: z.string().nullable(),
});

/** One routine's marks that an administrator typed in and the server has not accepted yet. */
export const paperSlipSchema = z.object({
  id: z.string(),
  competitionId: z.string(),
  gymnastId: z.string(),
  apparatusId: z.string(),
  attempt: z.int(),
  marks: z.array(
    queuedMarkSchema
      .pick({field: true, value: true, revision: true})
      .extend({shouldReplace: z.boolean()}),
  ),
  reason: z.string(),
  /** Orders the slips that are queued at the same time. */
  sequenceNumber: z.int(),
  /** Why the server rejected the slip. Null while it is queued. */
  errorCode: z.string().nullable(),
});

/** What the device keeps for one administrator or pass on one server. */
export const profileSchema = z.object({
  serverUrl: z.string(),
  /** Null for an administrator. */
  competitionId: z.string().nullable(),
  /** Null after sign-out. */
  identity: identitySchema.nullable(),
  /** Oldest first. */
  marks: z.array(queuedMarkSchema),
  /** The competition's local time, read as UTC, less the device's clock. */
  clockOffsetMs: z.number().default(0),
});

export type QueuedMark = z.output<typeof queuedMarkSchema>;
export type StoredPaperSlip = z.output<typeof paperSlipSchema>;
export type PaperSlip = Omit<StoredPaperSlip, 'sequenceNumber'>;
export type Profile = z.output<typeof profileSchema>;

export function getProfileKey(serverUrl: string, identityId: string): string {
  return `${identityId}@${serverUrl}`;
}
