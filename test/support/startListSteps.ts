import {randomUUID} from 'node:crypto';

function createImportRow(startNo, overrides = {}) {
  return {
    startNo,
    firstName: 'Ada',
    lastName: `Novak ${startNo}`,
    clubName: 'Riverside',
    birthYear: 2015,
    category: 'U10',
    ...overrides,
  };
}

/** Imports one gymnast per entry of `rowOverrides`, numbered from 101 by default. */
export function importRows(
  {adminApi, params},
  rowOverrides,
  id = randomUUID(),
) {
  return adminApi.importStartList({
    params,
    body: {
      id,
      rows: rowOverrides.map((overrides, index) =>
        createImportRow(101 + index, overrides),
      ),
      defaultNames: {round: 'Round 1', squad: 'Squad 1', teamRanking: 'Teams'},
    },
  });
}
