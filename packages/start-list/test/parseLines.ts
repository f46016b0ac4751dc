import {guessImportOptions, parseStartList} from '../src';

export function toTable(lines) {
  return lines.map(line => line.split('|'));
}

/** Parses lines of "|"-separated cells with the guessed options. */
export function parseLines(lines, {options = {}, context = {}} = {}) {
  const table = toTable(lines);
  return parseStartList(
    table,
    {...guessImportOptions(table, 'Open'), ...options},
    {currentYear: 2027, ...context},
  );
}
