import {expect, it} from 'vitest';

import {getColumnLetter, guessImportOptions, listColumns} from '../src';
import {parseLines, toTable} from './parseLines';

const guessOptions = (...lines) => guessImportOptions(toTable(lines), 'Open');

it.each([
  [
    'Bib|Name|Gym|Level|Group|Round|Date of Birth',
    'startNo fullName club category squad round birthYear',
  ],
  [
    'St.č.|Jméno|Příjmení|Ročník|Oddíl|Kat.',
    'startNo firstName lastName birthYear club category',
  ],
  [
    'CISLO|MENO|PRIEZVISKO|KLUB|KATEGORIE',
    'startNo firstName lastName club category',
  ],
  [
    'Startnummer|Name|Vorname|Verein|GebDat|Riege|Mannschaft',
    'startNo lastName firstName club birthYear squad team',
  ],
  [
    'Dossard|Nom|Prénom|Date de naissance|Catégorie',
    'startNo lastName firstName birthYear category',
  ],
  ['Dorsal|Gimnasta|Categoría|Grupo', 'startNo fullName category squad'],
  [
    'voornaam|tussenvoegsel|achternaam|vereniging|geboortedatum',
    'firstName lastNamePrefix lastName club birthYear',
  ],
  ['NrStart|Imię|Nazwisko|DataUr', 'startNo firstName lastName birthYear'],
  [
    'start_no|first_name|last_name|club|category|birth_year',
    'startNo firstName lastName club category birthYear',
  ],
  [
    'Name|Surname|DOB (dd/mm/yyyy)|Verein / Club',
    'firstName lastName birthYear club',
  ],
])('maps the header %s', (header, fields) => {
  const expected = Object.fromEntries(
    fields.split(' ').map((field, index) => [field, index]),
  );
  expect(guessOptions(header).columns).toEqual(expected);
});

it('maps the filled one of two columns with the same title', () => {
  expect(
    guessOptions('Name|Round|Round', 'Ida Moss||Morning').columns.round,
  ).toBe(2);
});

it('prefers a bib column to a running number', () => {
  expect(guessOptions('No|Bib|Name', '1|204|Ida Moss').columns.startNo).toBe(1);
});

it('follows a mapping that the user changed', () => {
  const {gymnasts} = parseLines(['Name|Level|Age group', 'Ida Moss|Gold|U10'], {
    options: {columns: {fullName: 0, category: 2}},
  });
  expect(gymnasts[0].category).toBe('U10');
});

it('finds a header in an unknown language', () => {
  expect(
    guessOptions('Kevätkisa', 'Kilpailija|Seura|Sarja', 'Aino Salo|Tarmo|U10')
      .headerRowNumber,
  ).toBe(2);
});

it('keeps every row of a list without a header', () => {
  const {gymnasts} = parseLines(['1|Ida|Moss', '2|Kat|Turner'], {
    options: {columns: {startNo: 0, firstName: 1, lastName: 2}},
  });
  expect(gymnasts.map(gymnast => gymnast.lastName)).toEqual(['Moss', 'Turner']);
});

it('lists the columns that have a title or a value', () => {
  expect(listColumns(toTable(['Name||', 'Ida Moss||paid']), 1)).toEqual([
    {index: 0, letter: 'A', title: 'Name', sampleValue: 'Ida Moss'},
    {index: 2, letter: 'C', title: '', sampleValue: 'paid'},
  ]);
});

it('labels columns as a spreadsheet does', () => {
  expect([0, 25, 26, 51, 52].map(getColumnLetter)).toEqual([
    'A',
    'Z',
    'AA',
    'AZ',
    'BA',
  ]);
});
