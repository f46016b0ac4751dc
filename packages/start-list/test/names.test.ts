import {expect, it} from 'vitest';

import {splitName} from '../src/splitName';
import {parseLines} from './parseLines';

const parseNames = (...lines) =>
  parseLines(lines).gymnasts.map(
    ({firstName, lastName}) => `${firstName}/${lastName}`,
  );

it.each([
  ['Ida Rose Moss', 'firstLast', false, 'Ida Rose', 'Moss'],
  ['Sanne van der Berg', 'firstLast', false, 'Sanne', 'van der Berg'],
  ['Sanne de Vries-van Dam', 'firstLast', false, 'Sanne', 'de Vries-van Dam'],
  ['Di Wang', 'firstLast', false, 'Di', 'Wang'],
  ['Sam Moss Jr.', 'firstLast', false, 'Sam', 'Moss Jr.'],
  ['Moss', 'firstLast', true, '', 'Moss'],
  ['Moss, Ida Rose', 'firstLast', true, 'Ida Rose', 'Moss'],
  ['Berg, Sanne van der', 'firstLast', false, 'Sanne', 'van der Berg'],
  ['Ana Gil', 'firstLast', true, 'Ana', 'Gil'],
  ['Ana Gil de la Torre', 'firstLast', true, 'Ana', 'Gil de la Torre'],
  ['María del Mar Gil Soto', 'firstLast', true, 'María del Mar', 'Gil Soto'],
  ['Ana Gil Soto - Mora', 'firstLast', true, 'Ana', 'Gil Soto - Mora'],
  ['van der Berg Sanne Lot', 'lastFirst', false, 'Sanne Lot', 'van der Berg'],
  ['Le Anna', 'lastFirst', false, 'Anna', 'Le'],
  ['Gil Soto Ana Isabel', 'lastFirst', true, 'Ana Isabel', 'Gil Soto'],
])(
  'splits "%s" (%s, two surnames: %s)',
  (fullName, nameOrder, hasTwoSurnames, firstName, lastName) => {
    expect(splitName(fullName, {nameOrder, hasTwoSurnames})).toEqual({
      firstName,
      lastName,
    });
  },
);

it('guesses two surnames under a Spanish header', () => {
  expect(parseNames('Dorsal|Gimnasta', '1|Ana Gil Soto')).toEqual([
    'Ana/Gil Soto',
  ]);
});

it('guesses the name order from the column title', () => {
  expect(parseNames('Name, Vorname|Verein', 'Krause Mia|TV Au')).toEqual([
    'Mia/Krause',
  ]);
});

it('guesses the name order from Czech surname endings', () => {
  expect(parseNames('Jméno', 'Dvořáková Eva', 'Krejčí Jana')).toEqual([
    'Eva/Dvořáková',
    'Jana/Krejčí',
  ]);
});

it('takes the words in capitals as the surname', () => {
  expect(parseNames('Gymnaste', 'MARTIN ROUX Anne Lise')).toEqual([
    'Anne Lise/MARTIN ROUX',
  ]);
});

it('puts a tussenvoegsel before the surname', () => {
  expect(
    parseNames(
      'voornaam|tussenvoegsel|achternaam',
      'Sanne|van der|Berg',
      'Lot||Smit',
    ),
  ).toEqual(['Sanne/van der Berg', 'Lot/Smit']);
});

it('joins two surname columns', () => {
  expect(parseNames('Nombre|Apellido 1|Apellido 2', 'Ana|Gil|Soto')).toEqual([
    'Ana/Gil Soto',
  ]);
});
