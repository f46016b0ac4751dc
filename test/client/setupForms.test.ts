import {expect, test} from 'vitest';
import {listApparatusNames} from 'scenes/competition-detail/panels/apparatusSets';
import {roundFormSchema} from 'scenes/schedule/roundFormSchema';
import {resizeEPanel} from 'scenes/shared/setup/panelSettings';

test('a second apparatus set shares floor and vault even in another language', () => {
  const existingApparatus = listApparatusNames('women', 'de', []).map(name => ({
    id: name,
    name,
  }));
  expect(listApparatusNames('men', 'en', existingApparatus)).toEqual([
    'Boden',
    'Pommel horse',
    'Rings',
    'Sprung',
    'Parallel bars',
    'High bar',
  ]);
});

test.each([
  [2, 'E1 E3 D'],
  [3, 'E1 E3 E4 D'],
  [4, 'E1 E2 E3 E4 D'],
])(
  'a panel that lost E2 and is set to %i E judges has %s',
  (count, expected) => {
    expect(resizeEPanel(['E1', 'E3', 'E4', 'D'], count).join(' ')).toBe(
      expected,
    );
  },
);

test.each([
  ['9:30', '09:30'],
  ['9,30', '09:30'],
  ['130', '01:30'],
  ['1400', '14:00'],
  ['0', '00:00'],
  [' ', null],
])('the start time "%s" means %s', (text, expected) => {
  expect(roundFormSchema.shape.startTime.parse(text)).toBe(expected);
});

test.each(['24:00', '9:60', '9:3', 'noon'])(
  'the start time "%s" is rejected',
  text => {
    expect(roundFormSchema.shape.startTime.safeParse(text).success).toBe(false);
  },
);
