import {emailSchema, nameSchema} from '@chalkmark/contract';
import {expect, test} from 'vitest';
import {z} from 'zod';
import {translateIssue} from 'components/Form/translateIssue';
import {createTranslator} from 'i18n/createTranslator';

const {t} = createTranslator('en');

function createFailingSchema(message: string) {
  return z.string().refine(() => false, message);
}

test.each<[string, z.ZodType, unknown, string]>([
  ['a blank name', nameSchema, '  ', 'Fill this in.'],
  ['a missing number', z.int(), null, 'Fill this in.'],
  ['a long text', z.string().max(3), 'Beam', 'Use at most 3 characters.'],
  ['a short code', z.string().length(6), 'K7W', 'Use exactly 6 characters.'],
  ['a number below the minimum', z.int().min(1), 0, 'Enter 1 or more.'],
  ['an unparsable number', z.int(), NaN, 'Enter a valid number.'],
  [
    'an empty selection',
    z.array(z.string()).min(1),
    [],
    'Choose at least one.',
  ],
  [
    'a malformed e-mail address',
    emailSchema,
    'anna',
    'Enter an e-mail address such as name@example.org.',
  ],
  [
    'a validation key',
    createFailingSchema('duplicate'),
    'Beam',
    'This is already in use.',
  ],
  [
    'a developer message',
    createFailingSchema('name must be unique'),
    'Beam',
    'This value is not allowed.',
  ],
])(
  '%s gives a translated sentence',
  (_description, schema, input, expected) => {
    const {error} = schema.safeParse(input, {reportInput: true});
    expect(error?.issues.map(issue => translateIssue(issue, t))[0]).toBe(
      expected,
    );
  },
);
