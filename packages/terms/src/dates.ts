import dayjs, {type Dayjs} from 'dayjs';
import csLocale from 'dayjs/locale/cs.js';
import deLocale from 'dayjs/locale/de.js';
import enLocale from 'dayjs/locale/en-gb.js';
import type {Language} from './languages';

/** A point in time. It is formatted in the local time zone, unless it is a `Dayjs` with its own zone. */
export type Instant = string | number | Date | Dayjs;

export const PLAIN_DATE_FORMAT = 'YYYY-MM-DD';

const LOCALES = {en: enLocale, cs: csLocale, de: deLocale};

const PATTERNS = {
  en: {date: 'D MMM YYYY', dayMonth: 'D MMM', day: 'D', weekday: 'ddd'},
  cs: {date: 'D. M. YYYY', dayMonth: 'D. M.', day: 'D.', weekday: 'dd'},
  de: {date: 'DD.MM.YYYY', dayMonth: 'DD.MM.', day: 'DD.', weekday: 'dd'},
};

// dayjs parses 'YYYY-MM-DD' as local midnight, so a plain date keeps its day in every time zone.
function formatPattern(
  value: Instant,
  language: Language,
  pattern: string,
): string {
  return dayjs(value).locale(LOCALES[language]).format(pattern);
}

/** Formats a plain date ('YYYY-MM-DD') or an instant: 8 Jan 2027. */
export function formatDate(date: Instant, language: Language): string {
  return formatPattern(date, language, PATTERNS[language].date);
}

/** Formats two plain dates without repeating a shared month or year: 8–10 Jan 2027. */
export function formatDateRange(
  startDate: string,
  endDate: string,
  language: Language,
): string {
  const {date, dayMonth, day} = PATTERNS[language];
  const start = dayjs(startDate);
  const endText = formatDate(endDate, language);
  if (start.isSame(endDate, 'day')) {
    return endText;
  }
  if (start.isSame(endDate, 'month')) {
    return `${formatPattern(start, language, day)}–${endText}`;
  }
  const startPattern = start.isSame(endDate, 'year') ? dayMonth : date;
  return `${formatPattern(start, language, startPattern)} – ${endText}`;
}

/** Formats the abbreviated weekday: Fri. */
export function formatWeekday(date: Instant, language: Language): string {
  return formatPattern(date, language, PATTERNS[language].weekday);
}

/** Formats the weekday, day and month: Fri 8 Jan. */
export function formatDay(date: Instant, language: Language): string {
  const {weekday, dayMonth} = PATTERNS[language];
  return formatPattern(date, language, `${weekday} ${dayMonth}`);
}

/** Formats the month and year: January 2027. */
export function formatMonth(date: Instant, language: Language): string {
  return formatPattern(date, language, 'MMMM YYYY');
}

/** Formats the 24-hour time: 14:05. */
export function formatTime(instant: Instant, language: Language): string {
  return formatPattern(instant, language, 'HH:mm');
}

/** Formats the 24-hour time with seconds: 14:05:09. */
export function formatExactTime(instant: Instant, language: Language): string {
  return formatPattern(instant, language, 'HH:mm:ss');
}

/** Formats the date and the time: 8 Jan 2027, 14:05. */
export function formatDateTime(instant: Instant, language: Language): string {
  return `${formatDate(instant, language)}, ${formatTime(instant, language)}`;
}
