import {PLAIN_DATE_FORMAT} from '@chalkmark/terms';
import type {Dayjs} from 'dayjs';
import {chunk, range} from 'es-toolkit';

const DAYS_PER_WEEK = 7;
const WEEK_COUNT = 6;

/** Returns six weeks of plain dates, Monday first, that cover `month`. The fixed count keeps the calendar's height constant. */
export function getMonthGrid(month: Dayjs): string[][] {
  const firstDay = month.startOf('month');
  const leadingDayCount = (firstDay.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const dates = range(WEEK_COUNT * DAYS_PER_WEEK).map(index =>
    firstDay.add(index - leadingDayCount, 'day').format(PLAIN_DATE_FORMAT),
  );
  return chunk(dates, DAYS_PER_WEEK);
}
