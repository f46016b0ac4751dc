import {
  FIELDS,
  findMarkValueError,
  formatDecimal,
  parseDecimal,
  type Field,
  type Thousandths,
} from '@chalkmark/scoring';
import * as z from 'zod';

export const MAX_NAME_LENGTH = 80;
export const MAX_TITLE_LENGTH = 120;
export const MAX_REASON_LENGTH = 500;
export const MAX_GYMNAST_COUNT = 2000;

/** Trimmed single-line text. Control characters and unpaired surrogates are invalid. */
export function createTextSchema(
  minLength: number,
  maxLength: number,
): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .regex(/^[^\p{Cc}\p{Cs}]*$/u);
}

/** Returns the key under which names that differ only in case, spacing, typography or Unicode form are equal. */
export function toNameKey(name: string): string {
  return name
    .normalize('NFKC')
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/[\u2018\u2019]/g, "'")
    .toLowerCase();
}

/** A decimal string on the wire, such as "13.150", and integer thousandths in code. */
function createDecimalCodec(
  fractionDigits: 2 | 3,
): z.ZodCodec<z.ZodString, z.ZodInt> {
  return z.codec(z.string().regex(/^-?\d{1,6}(\.\d{1,3})?$/), z.int(), {
    decode: text => parseDecimal(text) ?? Number.NaN,
    encode: value =>
      formatDecimal(value, value % 10 === 0 ? fractionDigits : 3),
  });
}

export const scoreValueSchema = createDecimalCodec(3);
export const markValueSchema = createDecimalCodec(2);

/** A non-negative integer in a path or query string. */
export const integerParamSchema = z.codec(
  z.string().regex(/^\d{1,15}$/),
  z.int(),
  {decode: Number, encode: String},
);

export const idSchema = z.uuid().toLowerCase();
export const nameSchema = createTextSchema(1, MAX_NAME_LENGTH);
export const reasonSchema = createTextSchema(1, MAX_REASON_LENGTH);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email);
/** A calendar date, YYYY-MM-DD, with no time zone. */
export const dateSchema = z.iso.date().regex(/^2[01]/);
/** An instant in UTC. */
export const timestampSchema = z.iso.datetime().max(32).regex(/^[12]/);
/** The server's clock in the competition's time zone, as YYYY-MM-DDTHH:mm:ss. */
export const localTimeSchema = z.iso.datetime({local: true});
export const versionSchema = z.int32().min(0);
export const fieldSchema = z.enum(FIELDS);
export const emptyResponseSchema = z.object({isOk: z.literal(true)});
export const competitionParamsSchema = z.object({competitionId: idSchema});
export const apparatusParamsSchema = competitionParamsSchema.extend({
  apparatusId: idSchema,
});
export const categoryParamsSchema = competitionParamsSchema.extend({
  categoryId: idSchema,
});

export const EMPTY_RESPONSE = {isOk: true} as const;

/** A refinement for objects whose `value` must be in range and on the step for their `field`. */
export function checkMarkValue(
  {field, value}: {field: Field; value: Thousandths},
  context: z.RefinementCtx,
): void {
  const error = findMarkValueError(field, value);
  if (error) {
    context.addIssue({code: 'custom', path: ['value'], message: error});
  }
}
