import {roundDetailsSchema} from '@chalkmark/contract';
import * as z from 'zod';

/** A phone's number keypad has no colon, so 9:30 may also be typed as 9.30, 9,30 or 930. */
const TIME_PATTERN = /^([01]?\d|2[0-3])(?:[:.,]?([0-5]\d))?$/;

function parseTime(text: string): string | null {
  const [, hours, minutes = '00'] = TIME_PATTERN.exec(text) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}` : null;
}

export const roundFormSchema = roundDetailsSchema.extend({
  startTime: z
    .string()
    .trim()
    .refine(
      text => text === '' || TIME_PATTERN.test(text),
      'schedule.round.invalidTime',
    )
    .transform(parseTime),
});
