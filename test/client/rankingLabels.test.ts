import {expect, test} from 'vitest';
import {createTranslator} from 'i18n/createTranslator';
import {getRowLabels} from 'scenes/shared/rankings/formatRow';

test('a row whose gymnast is not in the program yet has neutral labels', () => {
  const program = {gymnastsById: new Map(), teamsById: new Map()};
  expect(getRowLabels(createTranslator('en').t, program, 'late-entry')).toEqual(
    {name: 'Gymnast', startNo: '', clubName: ''},
  );
});
