import {
  ERROR_STATUSES,
  type ErrorBody,
  type ErrorCode,
} from '@chalkmark/contract';

/** `OFFLINE` covers network errors, timeouts and responses that did not come from our server. */
type DeviceErrorCode = 'OFFLINE' | 'STORAGE_FAILED' | 'PASS_OPEN_IN_OTHER_TAB';

export type AppErrorCode = ErrorCode | DeviceErrorCode;

const RETRYABLE_CODES: AppErrorCode[] = [
  'OFFLINE',
  'TOO_MANY_REQUESTS',
  'INTERNAL_ERROR',
  'SERVICE_UNAVAILABLE',
];

export class AppError extends Error {
  readonly code: AppErrorCode;
  readonly field: ErrorBody['field'];
  readonly details: ErrorBody['details'];
  readonly impact: ErrorBody['impact'];

  constructor(body: Omit<ErrorBody, 'code'> & {code: AppErrorCode}) {
    super(`${body.code}: ${body.message}`);
    this.code = body.code;
    this.field = body.field;
    this.details = body.details;
    this.impact = body.impact;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'INTERNAL_ERROR';
}

export function isRetryableError(error: unknown): boolean {
  return RETRYABLE_CODES.includes(getErrorCode(error));
}

export function isUnauthorizedError(error: unknown): boolean {
  const statuses: Partial<Record<AppErrorCode, number>> = ERROR_STATUSES;
  return statuses[getErrorCode(error)] === 401;
}
