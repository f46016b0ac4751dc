import {InvalidArgumentError} from 'commander';

/** Returns a commander parser for an integer option of at least `min`. */
export function createIntegerParser(min: number): (text: string) => number {
  return text => {
    if (!/^\d+$/.test(text) || Number(text) < min) {
      throw new InvalidArgumentError(`Expected an integer of at least ${min}.`);
    }
    return Number(text);
  };
}
