import {z} from 'zod';
import {isTranslationKey, type Translate} from 'i18n';

function isBlank(input: unknown): boolean {
  return (
    input === undefined ||
    input === null ||
    (typeof input === 'string' && input.trim() === '')
  );
}

function translateTooSmall(
  issue: z.core.$ZodIssueTooSmall,
  t: Translate,
): string {
  const minimum = Number(issue.minimum);
  if (issue.origin === 'string') {
    return t(
      issue.exact
        ? 'common.validation.exactLength'
        : 'common.validation.tooShort',
      {count: minimum},
    );
  }
  if (issue.origin === 'array') {
    return t(
      minimum === 1
        ? 'common.validation.chooseOne'
        : 'common.validation.tooFew',
      {minimum},
    );
  }
  return t(
    issue.inclusive
      ? 'common.validation.tooSmall'
      : 'common.validation.notAbove',
    {minimum},
  );
}

function translateTooBig(issue: z.core.$ZodIssueTooBig, t: Translate): string {
  const maximum = Number(issue.maximum);
  if (issue.origin === 'string') {
    return t(
      issue.exact
        ? 'common.validation.exactLength'
        : 'common.validation.tooLong',
      {count: maximum},
    );
  }
  if (issue.origin === 'array') {
    return t('common.validation.tooMany', {maximum});
  }
  return t(
    issue.inclusive ? 'common.validation.tooBig' : 'common.validation.notBelow',
    {maximum},
  );
}

function translateInvalidFormat(
  {format, pattern}: z.core.$ZodIssueInvalidStringFormat,
  t: Translate,
): string {
  if (format === 'email' || pattern === String(z.regexes.email)) {
    return t('common.validation.invalidEmail');
  }
  return t(
    format === 'date'
      ? 'common.validation.invalidDate'
      : 'common.validation.invalidFormat',
  );
}

/** Turns `issue`, from a parse with `reportInput`, into a sentence. */
export function translateIssue(issue: z.core.$ZodIssue, t: Translate): string {
  const messageKey = [`common.validation.${issue.message}`, issue.message].find(
    isTranslationKey,
  );
  if (messageKey) {
    return t(messageKey, issue.code === 'custom' ? issue.params : undefined);
  }
  if (isBlank(issue.input)) {
    return t('common.validation.required');
  }
  switch (issue.code) {
    case 'too_small':
      return translateTooSmall(issue, t);
    case 'too_big':
      return translateTooBig(issue, t);
    case 'invalid_format':
      return translateInvalidFormat(issue, t);
    case 'invalid_type':
      return t(
        typeof issue.input === 'number'
          ? 'common.validation.invalidNumber'
          : 'common.validation.invalid',
      );
    default:
      return t('common.validation.invalid');
  }
}
