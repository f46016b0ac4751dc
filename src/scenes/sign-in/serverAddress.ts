import {parseServerUrl} from '@chalkmark/contract';
import * as z from 'zod';

const LOOPBACK_ORIGIN_PATTERN =
  /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
/** The Android emulator's alias for the loopback interface of its host. */
const EMULATOR_HOST_ORIGIN_PATTERN = /^http:\/\/10\.0\.2\.2(:\d+)?$/;

export function isSecureOrigin(origin: string): boolean {
  return (
    origin.startsWith('https://') ||
    LOOPBACK_ORIGIN_PATTERN.test(origin) ||
    (__DEV__ && EMULATOR_HOST_ORIGIN_PATTERN.test(origin))
  );
}

export const serverFormSchema = z.object({
  serverUrl: z
    .string()
    .transform(parseServerUrl)
    .pipe(
      z
        .string('signIn.server.invalid')
        .refine(isSecureOrigin, 'signIn.server.insecure'),
    ),
});
