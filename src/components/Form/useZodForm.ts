import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {z} from 'zod';
import {useTranslation, type Translate} from 'i18n';
import {translateIssue} from './translateIssue';

/** A per-parse error map would not do: zod prefers a schema's own messages, which here are translation keys. */
function translateSchema<Input, Output>(
  schema: z.ZodType<Output, Input>,
  t: Translate,
): z.ZodType<Output, Input> {
  return z.custom<Input>().transform((values, context) => {
    const result = schema.safeParse(values, {reportInput: true});
    if (result.success) {
      return result.data;
    }
    for (const issue of result.error.issues) {
      context.addIssue({
        code: 'custom',
        path: issue.path,
        message: translateIssue(issue, t),
      });
    }
    return z.NEVER;
  });
}

/**
 * Creates a form that `schema` validates, with translated errors. A custom message in the schema is either
 * a key under `common.validation` ('endBeforeStart') or a full translation key.
 */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const {t} = useTranslation();
  const resolver = useMemo(
    () => zodResolver<Input, unknown, Output>(translateSchema(schema, t)),
    [schema, t],
  );
  return useForm<Input, unknown, Output>({resolver, defaultValues});
}
