import type {Gymnast} from '@chalkmark/contract';
import {expect, test} from 'vitest';
import {createTranslator} from 'i18n/createTranslator';
import {formatShortName} from 'scenes/shared/formatting/formatGymnast';

const {t} = createTranslator('en');

test.each([
  ['Eva Marie', 'Malá', 'Eva Marie Malá'],
  ['Charlotte Sophie', 'Oberhuber', 'Charlotte Oberhuber'],
  ['Anna-Katharina', 'Lüdenscheidt', 'A.-K. Lüdenscheidt'],
  ['Žofie', 'Schwarzenberger-Oberhuber', 'Ž. Schwarzenberger-Oberhuber'],
  ['', 'Schwarzenberger-Oberhuber', 'Schwarzenberger-Oberhuber'],
  ['', '', 'Gymnast'],
])(
  'with room for 20 characters, "%s" "%s" is shown as "%s"',
  (firstName, lastName, expected) => {
    expect(formatShortName(t, {firstName, lastName} as Gymnast, 20)).toBe(
      expected,
    );
  },
);
