import type {Field, Thousandths} from '@chalkmark/scoring';
import type {Translator} from 'i18n';
import {formatValueError} from 'scenes/shared/formatting/markChecks';

/** Returns what is wrong with the `value` of a NumberField, or undefined if it is valid or empty. */
export function formatMarkError(
  translator: Translator,
  field: Field,
  value: Thousandths | null,
): string | undefined {
  if (value === null) {
    return undefined;
  }
  return Number.isNaN(value)
    ? translator.t('common.validation.invalidNumber')
    : formatValueError(translator, field, value);
}
