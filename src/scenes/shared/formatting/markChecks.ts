import {
  findMarkValueError,
  getFieldLimit,
  MAX_E_SCORE,
  type Field,
  type Thousandths,
} from '@chalkmark/scoring';
import type {Translator} from 'i18n';
import {getFieldKind} from 'scenes/shared/judging/formatJudging';

/** From these values on, a mark is more often an E score or a missed decimal point than what the judge meant. */
const UNUSUAL_VALUES = {E: 5000, D: 10_000, NS: 1000};

/** Returns why `value` cannot be sent, or undefined. */
export function formatValueError(
  {t, formatMark}: Translator,
  field: Field,
  value: Thousandths,
): string | undefined {
  const error = findMarkValueError(field, value);
  const {max, step} = getFieldLimit(field);
  return error
    ? t(`markEntry.${error}`, {
        field,
        min: formatMark(0),
        max: formatMark(max),
        step: formatMark(step),
      })
    : undefined;
}

/** Returns the question to ask about a valid but unlikely `value`, or undefined. */
export function formatValueWarning(
  {t, formatMark}: Translator,
  field: Field,
  value: Thousandths,
): string | undefined {
  const kind = getFieldKind(field);
  if (value < UNUSUAL_VALUES[kind]) {
    return undefined;
  }
  const params = {field, value: formatMark(value)};
  return kind === 'E' && value > MAX_E_SCORE / 2 && value < MAX_E_SCORE
    ? t('markEntry.likelyEScore', {
        ...params,
        deduction: formatMark(MAX_E_SCORE - value),
      })
    : t('markEntry.unusuallyHigh', params);
}
