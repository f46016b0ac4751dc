import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = {getNow: () => new Date()};

// The conversion is slow and runs for every request and socket. A local date changes only on a full minute.
const localDateByTimeZone = new Map<
  string,
  {epochMinute: number; localDate: string}
>();

/** Returns the date, as YYYY-MM-DD, in `timeZone` at `instant`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  const epochMinute = Math.floor(instant.getTime() / 60_000);
  const cached = localDateByTimeZone.get(timeZone);
  if (cached?.epochMinute === epochMinute) {
    return cached.localDate;
  }
  const localDate = dayjs(instant).tz(timeZone).format('YYYY-MM-DD');
  localDateByTimeZone.set(timeZone, {epochMinute, localDate});
  return localDate;
}

/** Returns the date and time, as YYYY-MM-DDTHH:mm:ss, in `timeZone` at `instant`. */
export function getLocalTime(instant: Date, timeZone: string): string {
  return dayjs(instant).tz(timeZone).format('YYYY-MM-DDTHH:mm:ss');
}
