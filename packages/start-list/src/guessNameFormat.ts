import {sumBy} from 'es-toolkit';

import {isLastFirstTitle, isSpanishTitle} from './columnTitles';
import {isUpperCaseName, splitNameParts} from './splitName';
import type {NameFormat} from './types';

const SLAVIC_SURNAME_ENDING = /..(ov[aá]|[sc]k[áý]|[wń]sk[ai])$/i;
const SPANISH_SURNAME_ENDING = /..ez$/i;

/** The share of a list's names that must point to the surname coming first. */
const MIN_LAST_FIRST_SHARE = 0.25;

function getSurnameScore(word = ''): number {
  return (
    Number(isUpperCaseName(word)) + Number(SLAVIC_SURNAME_ENDING.test(word))
  );
}

function hasLeadingSurnames(names: readonly string[]): boolean {
  const voteBalance = sumBy(names, name => {
    const words = name.split(' ');
    return Math.sign(
      getSurnameScore(words[0]) - getSurnameScore(words[words.length - 1]),
    );
  });
  return voteBalance > names.length * MIN_LAST_FIRST_SHARE;
}

function hasSpanishSurnames(names: readonly string[]): boolean {
  const longNames = names
    .map(name => splitNameParts(name, 'firstLast'))
    .filter(parts => parts.length > 2);
  return (
    longNames.length > names.length / 2 &&
    longNames.flat().some(part => SPANISH_SURNAME_ENDING.test(part))
  );
}

/** Guesses from the header, the name column's `title` and its `fullNames`. */
export function guessNameFormat(
  header: readonly string[],
  title: string,
  fullNames: readonly string[],
): NameFormat {
  const names = fullNames.filter(
    name => name.includes(' ') && !name.includes(','),
  );
  const isLastFirst = isLastFirstTitle(title) || hasLeadingSurnames(names);
  return {
    nameOrder: isLastFirst ? 'lastFirst' : 'firstLast',
    hasTwoSurnames: header.some(isSpanishTitle) || hasSpanishSurnames(names),
  };
}
