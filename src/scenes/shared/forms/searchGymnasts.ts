import type {Gymnast} from '@chalkmark/contract';
import {compact, deburr, partition} from 'es-toolkit';

type SearchableGymnast = Pick<
  Gymnast,
  'startNo' | 'firstName' | 'lastName' | 'clubName'
>;

function toSearchText(text: string): string {
  return deburr(text).toLowerCase();
}

function isMatch(gymnast: SearchableGymnast, words: string[]): boolean {
  const text = toSearchText(
    `${gymnast.firstName} ${gymnast.lastName} ${gymnast.clubName}`,
  );
  return words.every(
    word =>
      String(gymnast.startNo).startsWith(word) ||
      // A number alone is a start number, not a part of a club name such as "TSV 1860".
      (text.includes(word) && (words.length > 1 || /\D/.test(word))),
  );
}

/**
 * Returns the gymnasts whose start number, name or club match every word of `query`, ignoring case and accents.
 * An exact start number comes first, and the rest keep their order.
 */
export function searchGymnasts<Item extends SearchableGymnast>(
  gymnasts: readonly Item[],
  query: string,
): readonly Item[] {
  const words = compact(toSearchText(query).split(/[\s,]+/));
  if (words.length === 0) {
    return gymnasts;
  }
  return partition(
    gymnasts.filter(gymnast => isMatch(gymnast, words)),
    gymnast => words.includes(String(gymnast.startNo)),
  ).flat();
}
