import {
  ERROR_STATUSES,
  type ErrorBody,
  type ErrorCode,
} from '@chalkmark/contract';

/** An expected failure. `message` is for developers and must hold no personal data. */
export class ApiError extends Error {
  readonly body: ErrorBody;
  readonly status: number;

  constructor(
    code: ErrorCode,
    message: string,
    extra: Omit<ErrorBody, 'code' | 'message'> = {},
  ) {
    super(message);
    this.body = {code, message, ...extra};
    this.status = ERROR_STATUSES[code];
  }
}

/** Returns `value`, or throws NOT_FOUND for the input named `field`. */
export function requireFound<Value>(
  value: Value | null | undefined,
  field: string,
): Value {
  if (value === null || value === undefined) {
    throw new ApiError(
      'NOT_FOUND',
      `${field} does not match an existing record`,
      {field},
    );
  }
  return value;
}

/** Returns a rejection handler that ignores an ApiError with one of `codes` and rethrows any other error. */
export function ignoreApiErrors(
  ...codes: ErrorCode[]
): (error: unknown) => void {
  return error => {
    if (!(error instanceof ApiError && codes.includes(error.body.code))) {
      throw error;
    }
  };
}

/** Returns the result of `work`, or the ApiError that it throws. */
export function catchApiError<Result>(work: () => Result): Result | ApiError {
  try {
    return work();
  } catch (error) {
    if (error instanceof ApiError) {
      return error;
    }
    throw error;
  }
}
