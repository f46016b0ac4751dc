import {union} from 'es-toolkit';
import {ApiError} from '../http/ApiError';

export function listTimeZones(): string[] {
  return union(Intl.supportedValuesOf('timeZone'), ['UTC']);
}

/** Also accepts the aliases that devices report and `listTimeZones` omits, such as Europe/Kyiv. */
export function assertTimeZone(timeZone: string): void {
  try {
    Intl.DateTimeFormat('en', {timeZone});
  } catch {
    throw new ApiError(
      'UNKNOWN_TIME_ZONE',
      'timeZone is not an IANA time zone name',
      {field: 'timeZone'},
    );
  }
}
