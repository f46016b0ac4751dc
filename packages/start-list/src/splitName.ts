import {compact, takeRightWhile, takeWhile} from 'es-toolkit';

import type {NameFormat} from './types';

export interface PersonName {
  firstName: string;
  lastName: string;
}

/** Words that belong to the surname that follows them. */
const PARTICLES = new Set(
  "af al auf bin bint da dal das de degli dei del della den der des di do dos du el het in la las le los mac mc ní nic ó op st 't ’t te ten ter v. v.d. v/d van vd vom von y zu zum zur".split(
    ' ',
  ),
);

/** Words that belong to the name that precedes them. */
const SUFFIX = /^(jn?r\.?|sn?r\.?|ml\.|II|III|IV)$/i;
const DASHES = ['-', '–', '—', '‐', '‑'];

function isParticle(word: string): boolean {
  return PARTICLES.has(word.toLowerCase());
}

/** True for "DUPONT", and false for initials such as "AJ" or "A.J.". */
export function isUpperCaseName(text: string): boolean {
  return (
    text.length > 2 &&
    !text.includes('.') &&
    text === text.toUpperCase() &&
    text !== text.toLowerCase()
  );
}

/** Splits at spaces, but keeps "de la Vega" and "Ruiz - Soto" in one part. */
export function splitNameParts(
  fullName: string,
  nameOrder: NameFormat['nameOrder'],
): string[] {
  const words = compact(fullName.split(' '));
  const parts: string[] = [];
  for (const [index, word] of words.entries()) {
    const previousWord = words[index - 1] ?? '';
    // The outermost first name is a part of its own, as in "Di Wang" or "Le Anna".
    const isFirstNameBoundary =
      index === (nameOrder === 'firstLast' ? 1 : words.length - 1);
    const isHyphenated = DASHES.some(
      dash => previousWord.endsWith(dash) || word.startsWith(dash),
    );
    const isAttached =
      !isFirstNameBoundary && (isParticle(previousWord) || SUFFIX.test(word));
    parts.push(
      index > 0 && (isHyphenated || isAttached)
        ? `${parts.pop()} ${word}`
        : word,
    );
  }
  return parts;
}

function countSurnameParts(
  parts: string[],
  {nameOrder, hasTwoSurnames}: NameFormat,
): number {
  const takeFromSurnameEnd =
    nameOrder === 'firstLast' ? takeRightWhile : takeWhile;
  const upperCaseCount = takeFromSurnameEnd(parts, isUpperCaseName).length;
  if (upperCaseCount > 0 && upperCaseCount < parts.length) {
    return upperCaseCount;
  }
  if (hasTwoSurnames) {
    return parts.length > 2 ? 2 : 1;
  }
  const particleIndex = parts.findIndex(
    (part, index) => index > 0 && isParticle(part.split(' ')[0] ?? ''),
  );
  return nameOrder === 'firstLast' && particleIndex > 0
    ? parts.length - particleIndex
    : 1;
}

/** Reads "Last, First", and the Dutch index form "Berg, Anna van der". */
function splitAtComma(fullName: string): PersonName {
  const [surname = '', ...rest] = fullName.split(',');
  const words = compact(rest.join(' ').split(' '));
  const particles = takeRightWhile(words.slice(1), word => PARTICLES.has(word));
  return {
    firstName: words.slice(0, words.length - particles.length).join(' '),
    lastName: [...particles, surname.trim()].join(' '),
  };
}

/** A single name is the last name. A comma overrides `format`. */
export function splitName(fullName: string, format: NameFormat): PersonName {
  if (fullName.includes(',')) {
    return splitAtComma(fullName);
  }
  const parts = splitNameParts(fullName, format.nameOrder);
  const surnameCount = countSurnameParts(parts, format);
  return format.nameOrder === 'firstLast'
    ? {
        firstName: parts.slice(0, -surnameCount).join(' '),
        lastName: parts.slice(-surnameCount).join(' '),
      }
    : {
        firstName: parts.slice(surnameCount).join(' '),
        lastName: parts.slice(0, surnameCount).join(' '),
      };
}
