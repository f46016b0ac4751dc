import {toNameKey} from '@chalkmark/contract';

/** Returns the first name such as "Round 3" that counts on from `siblings` and that none of them has. */
export function suggestName(
  prefix: string,
  siblings: readonly {name: string}[],
): string {
  const nameKeys = new Set(siblings.map(({name}) => toNameKey(name)));
  let number = siblings.length + 1;
  while (nameKeys.has(toNameKey(`${prefix} ${number}`))) {
    number += 1;
  }
  return `${prefix} ${number}`;
}
