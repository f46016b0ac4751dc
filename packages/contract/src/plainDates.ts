import {range} from 'es-toolkit';

// A date-only string parses as midnight UTC, where every day has the same length.
const DAY_MS = 24 * 60 * 60 * 1000;

export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Negative if `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Includes both ends. */
export function listDates({startDate, endDate}: DateRange): string[] {
  return range(countDaysBetween(startDate, endDate) + 1).map(dayCount =>
    addDays(startDate, dayCount),
  );
}
