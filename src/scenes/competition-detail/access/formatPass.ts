import {
  countDaysBetween,
  type IndexedProgram,
  type PassRights,
} from '@chalkmark/contract';
import {joinDetails} from '@chalkmark/terms';
import type {Translate, Translator} from 'i18n';

/** Returns the role, the fields and any restriction to categories, such as "Judge · E1 · Under 12". */
export function formatPassRights(
  t: Translate,
  program: IndexedProgram,
  {role, fields, categoryIds}: PassRights,
): string {
  const categoryNames = categoryIds?.flatMap(
    id => program.categoriesById.get(id)?.name ?? [],
  );
  return joinDetails(
    t(`terms.roles.${role}`),
    fields.join(' '),
    categoryNames?.join(', '),
  );
}

/** Formats consecutive days as a range. `validDays` must be sorted. */
export function formatValidDays(
  {formatDateRange, formatDay}: Translator,
  validDays: string[],
): string {
  const startDate = validDays[0];
  const endDate = validDays[validDays.length - 1];
  return startDate &&
    endDate &&
    countDaysBetween(startDate, endDate) + 1 === validDays.length
    ? formatDateRange(startDate, endDate)
    : validDays.map(formatDay).join(', ');
}
