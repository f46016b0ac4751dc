import * as z from 'zod';
import {accountErrors} from './accounts';
import {apparatusErrors} from './apparatus';
import {authErrors} from './auth';
import {categoryErrors} from './categories';
import {competitionErrors} from './competitions';
import {correctionErrors} from './corrections';
import {exportErrors} from './exports';
import {gymnastErrors} from './gymnasts';
import {importErrors} from './imports';
import {markErrors} from './marks';
import {passErrors} from './passes';
import {resultErrors} from './results';
import {scheduleErrors} from './schedule';
import {teamErrors} from './teams';
import {ruleImpactSchema} from './ruleImpact';

const commonErrors = {
  INVALID_INPUT: 400,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  COMPETITION_READ_ONLY: 409,
  COMPETITION_NOT_STARTED: 409,
  CATEGORY_FINAL: 409,
  REASON_REQUIRED: 409,
  NAME_TAKEN: 409,
  LIMIT_REACHED: 409,
  BODY_TOO_LARGE: 413,
  TOO_MANY_REQUESTS: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
} as const;

/** The HTTP status of each error code. */
export const ERROR_STATUSES = {
  ...commonErrors,
  ...accountErrors,
  ...apparatusErrors,
  ...authErrors,
  ...categoryErrors,
  ...competitionErrors,
  ...correctionErrors,
  ...exportErrors,
  ...gymnastErrors,
  ...importErrors,
  ...markErrors,
  ...passErrors,
  ...resultErrors,
  ...scheduleErrors,
  ...teamErrors,
};

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorCodeSchema = z.enum(
  Object.keys(ERROR_STATUSES) as ErrorCode[],
);

export const errorBodySchema = z.object({
  code: errorCodeSchema,
  /** For developers. The app shows its own sentence for `code`. */
  message: z.string(),
  /** The dotted path of the input that caused the error. */
  field: z.string().optional(),
  /** Values for the app's sentence. */
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  /** Sent with REASON_REQUIRED: what the change would move. Repeat the request with a `reason` to apply it. */
  impact: ruleImpactSchema.optional(),
});

export type ErrorBody = z.output<typeof errorBodySchema>;
