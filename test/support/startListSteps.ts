import {asc, eq} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {auditEntries} from '../../backend/src/audit/tables';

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

export function loadAuditEntries(server, competitionId) {
  return server.database
    .select()
    .from(auditEntries)
    .where(eq(auditEntries.competitionId, competitionId))
    .orderBy(asc(auditEntries.id));
}
