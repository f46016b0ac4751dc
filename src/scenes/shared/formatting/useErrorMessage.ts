import {useTranslation, type Translate} from 'i18n';
import {AppError, getErrorCode} from 'repositories/AppError';

export function formatError(t: Translate, error: unknown): string {
  const params =
    error instanceof AppError
      ? {field: error.field ?? '', ...error.details}
      : undefined;
  return t(`errors.${getErrorCode(error)}`, params);
}

/** Returns the sentence for `error`, or undefined if there is no error. */
export function useErrorMessage(error: unknown): string | undefined {
  const {t} = useTranslation();
  return error ? formatError(t, error) : undefined;
}
