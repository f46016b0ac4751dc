import {
  addDays,
  countDaysBetween,
  listDates,
  type DateRange,
} from '@chalkmark/contract';
import {clamp, partition, union} from 'es-toolkit';

function isInRange(date: string, {startDate, endDate}: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

/** A competition has moved if both ends moved in the same direction. Otherwise it was only extended or shortened. */
function getOffsetDayCount(before: DateRange, after: DateRange): number {
  const startOffset = countDaysBetween(before.startDate, after.startDate);
  const endOffset = countDaysBetween(before.endDate, after.endDate);
  return startOffset * endOffset > 0 ? startOffset : 0;
}

/** Moves a round's `date` with the competition, and keeps it within the new dates. */
export function rescheduleRoundDate(
  date: string,
  before: DateRange,
  after: DateRange,
): string {
  const dayIndex =
    countDaysBetween(after.startDate, date) + getOffsetDayCount(before, after);
  const lastDayIndex = countDaysBetween(after.startDate, after.endDate);
  return addDays(after.startDate, clamp(dayIndex, 0, lastDayIndex));
}

/**
 * A pass for the whole competition stays valid for all of it. A pass for some days moves with the competition
 * and loses the days that are cancelled. Days outside the old dates, such as a rehearsal, are kept.
 */
export function rescheduleValidDays(
  validDays: string[],
  before: DateRange,
  after: DateRange,
): string[] {
  const [competitionDays, otherDays] = partition(validDays, day =>
    isInRange(day, before),
  );
  const offsetDayCount = getOffsetDayCount(before, after);
  const rescheduledDays =
    competitionDays.length === listDates(before).length
      ? listDates(after)
      : competitionDays
          .map(day => addDays(day, offsetDayCount))
          .filter(day => isInRange(day, after));
  return union(rescheduledDays, otherDays).sort();
}
