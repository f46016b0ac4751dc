import {compact} from 'es-toolkit';
import {
  computeTieValues,
  createRow,
  rankEntries,
  type RankingEntry,
} from './rankEntries';
import type {RankingRow, RankingTable, RowStatus} from './rankingTypes';
import type {RuleSet} from './ruleSet';
import {
  sumComponents,
  type ApparatusResult,
  type Competitor,
  type Standing,
} from './standing';
import {TIE_BREAKS_BY_RULE} from './ties';

function toRowStatus(
  status: ApparatusResult['status'],
  competitor: Competitor,
): RowStatus {
  if (status !== 'scored') {
    return status;
  }
  return competitor.isGuest ? 'guest' : 'ranked';
}

/** A hidden gymnast is the last of the rows without a total, because her index among them would reveal her start number. */
function getListOrder(competitor: Competitor, row: RankingRow): number {
  return competitor.isHidden && row.total === null
    ? Number.MAX_SAFE_INTEGER
    : competitor.startNo;
}

function createApparatusEntry(
  competitor: Competitor,
  result: ApparatusResult,
): RankingEntry {
  const row = createRow(
    competitor.id,
    toRowStatus(result.status, competitor),
    result.components,
    result.isUnderReview,
  );
  if (result.attemptTotals.length > 1) {
    row.attemptTotals = result.attemptTotals;
  }
  return {
    row,
    tieValues: computeTieValues(result.countingAttempts),
    listOrder: getListOrder(competitor, row),
  };
}

function getAllAroundStatus(
  results: ApparatusResult[],
  ruleSet: RuleSet,
): ApparatusResult['status'] {
  const statuses = results.map(result => result.status);
  const hasMissedApparatus =
    statuses.includes('didNotStart') || statuses.includes('didNotFinish');
  if (
    hasMissedApparatus &&
    statuses.every(status => status === 'didNotStart')
  ) {
    return 'didNotStart';
  }
  if (hasMissedApparatus && ruleSet.missedApparatus === 'unranked') {
    return results.some(result => result.isUnderReview)
      ? 'incomplete'
      : 'didNotFinish';
  }
  if (statuses.includes('scored')) {
    return 'scored';
  }
  return hasMissedApparatus && !statuses.includes('incomplete')
    ? 'didNotFinish'
    : 'incomplete';
}

function createAllAroundEntry(
  {competitor, allAroundResults}: Standing,
  ruleSet: RuleSet,
): RankingEntry {
  const results = [...allAroundResults.values()];
  const parts = results.flatMap(result => result.components ?? []);
  const status = getAllAroundStatus(results, ruleSet);
  const row = createRow(
    competitor.id,
    toRowStatus(status, competitor),
    status === 'scored' ? sumComponents(parts) : null,
    results.some(result => result.isUnderReview),
  );
  row.apparatusCount = parts.length;
  return {
    row,
    tieValues: computeTieValues(parts),
    listOrder: getListOrder(competitor, row),
  };
}

// A standing is immutable and belongs to one rule set. After a score, only the changed gymnast's entries are built again.
const entriesBySource = new WeakMap<Standing | ApparatusResult, RankingEntry>();

function getEntry(
  source: Standing | ApparatusResult,
  createEntry: () => RankingEntry,
): RankingEntry {
  let entry = entriesBySource.get(source);
  if (!entry) {
    entry = createEntry();
    entriesBySource.set(source, entry);
  }
  return entry;
}

/** Ranks a category on `apparatusId`, or in the all-around if it is null. */
export function rankCategory(
  standings: readonly Standing[],
  ruleSet: RuleSet,
  apparatusId: string | null,
): RankingTable {
  const tieBreaks = TIE_BREAKS_BY_RULE[ruleSet.tieRule];
  if (apparatusId === null) {
    const entries = standings.map(standing =>
      getEntry(standing, () => createAllAroundEntry(standing, ruleSet)),
    );
    return {apparatusId, rows: rankEntries(entries, tieBreaks.allAround)};
  }
  const entries = standings.map(({competitor, apparatusResults}) => {
    const result = apparatusResults.get(apparatusId);
    return (
      result && getEntry(result, () => createApparatusEntry(competitor, result))
    );
  });
  return {
    apparatusId,
    rows: rankEntries(compact(entries), tieBreaks.apparatus),
  };
}
