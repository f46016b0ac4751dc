import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = {getNow: () => new Date()};

// The conversion is slow and runs for every request and socket. A zone's offset is a whole number of minutes.
const localMinuteByTimeZone = new Map<
  string,
  {epochMinute: number; localMinute: string}
>();

/** Returns YYYY-MM-DDTHH:mm. */
function getLocalMinute(instant: Date, timeZone: string): string {
  const epochMinute = Math.floor(instant.getTime() / 60_000);
  const cached = localMinuteByTimeZone.get(timeZone);
  if (cached?.epochMinute === epochMinute) {
    return cached.localMinute;
  }
  const localMinute = dayjs(instant).tz(timeZone).format('YYYY-MM-DDTHH:mm');
  localMinuteByTimeZone.set(timeZone, {epochMinute, localMinute});
  return localMinute;
}

/** Returns the date, as YYYY-MM-DD, in `timeZone` at `instant`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return getLocalMinute(instant, timeZone).slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the date and time, as YYYY-MM-DDTHH:mm:ss, in `timeZone` at `instant`. */
export function getLocalTime(instant: Date, timeZone: string): string {
  return `${getLocalMinute(instant, timeZone)}:${String(instant.getUTCSeconds()).padStart(2, '0')}`;
}
