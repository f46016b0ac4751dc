import {DrizzleQueryError} from 'drizzle-orm';

/** Returns the fields of `error` that are safe to log. A failed query's own message lists its parameters, which hold names. */
export function describeError(error: unknown): {stack: string; query?: string} {
  if (error instanceof DrizzleQueryError) {
    return {...describeError(error.cause), query: error.query.slice(0, 500)};
  }
  return {
    stack:
      error instanceof Error ? (error.stack ?? error.message) : typeof error,
  };
}
