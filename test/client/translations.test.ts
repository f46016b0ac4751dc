import {flattenObject, uniq} from 'es-toolkit';
import {expect, test} from 'vitest';
import {createTranslator} from 'i18n/createTranslator';
import {cs} from 'i18n/cs';
import {de} from 'i18n/de';
import {en} from 'i18n/en';

function listMessages(translations: object) {
  return Object.entries<unknown>(flattenObject(translations)).filter(
    (entry): entry is [string, string] => typeof entry[1] === 'string',
  );
}

/** Plural forms other than `other` are skipped, because they may spell out the count. */
function getPlaceholdersByKey(translations: object) {
  return Object.fromEntries(
    listMessages(translations)
      .filter(([key]) => !/\.(zero|one|few|many)$/.test(key))
      .map(([key, message]) => [
        key,
        uniq(message.match(/%\{\w+\}/g) ?? []).sort(),
      ]),
  );
}

test.each([
  [0, '0 závodníků'],
  [1, '1 závodník'],
  [4, '4 závodníci'],
  [5, '5 závodníků'],
])('the Czech plural for %i is "%s"', (count, expected) => {
  expect(createTranslator('cs').t('common.gymnastCount', {count})).toBe(
    expected,
  );
});

test.each(['$&', '$1', '%{label}', '{{label}}', '_#$#_'])(
  'the parameter %s is inserted verbatim',
  label => {
    expect(createTranslator('en').t('common.copyNamed', {label})).toBe(
      `Copy: ${label}`,
    );
  },
);

test('a parameter named like an i18n-js option does not change the lookup', () => {
  expect(
    createTranslator('en').t('common.save', {scope: 'terms', locale: 'de'}),
  ).toBe('Save');
});

test.each(Object.entries({cs, de}))(
  'messages in %s have the same placeholders as in English',
  (_language, translations) => {
    expect(getPlaceholdersByKey(translations)).toEqual(
      getPlaceholdersByKey(en),
    );
  },
);
