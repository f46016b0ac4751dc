import {ConfigError} from './config';
import {ApiError} from './http/ApiError';
import {describeError} from './utilities/describeError';

/** Runs `main` and ends the process. An expected failure prints one sentence instead of a stack. */
export async function runEntry(main: () => Promise<unknown>): Promise<never> {
  try {
    await main();
    process.exit(0);
  } catch (error) {
    console.error(
      error instanceof ConfigError || error instanceof ApiError
        ? error.message
        : describeError(error).stack,
    );
    process.exit(1);
  }
}
