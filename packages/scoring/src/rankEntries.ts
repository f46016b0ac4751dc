import {ROW_STATUSES, type RankingRow, type RowStatus} from './rankingTypes';
import {sumComponents, type ScoreComponents} from './standing';
import {TIE_COMPARATORS, type TieBreak, type TieValues} from './ties';

/** An unranked row with the values that order it. */
export interface RankingEntry {
  row: RankingRow;
  tieValues: TieValues;
  /** Orders rows that nothing else separates. */
  listOrder: number;
}

export function createRow(
  id: string,
  status: RowStatus,
  components: ScoreComponents | null,
  isUnderReview: boolean,
): RankingRow {
  return {
    id,
    status,
    rank: null,
    total: components?.total ?? null,
    dScore: components?.dScore ?? null,
    eScore: components?.eScore ?? null,
    nsPenalty: components?.nsPenalty ?? null,
    // Copying a row is several times faster if the copy adds no member.
    tieBreak: undefined,
    ...(isUnderReview && {isUnderReview}),
  };
}

export function computeTieValues(parts: readonly ScoreComponents[]): TieValues {
  const sums = sumComponents(parts);
  return {
    eScoreSum: sums.eScore,
    dScoreSum: sums.dScore,
    partTotals: parts.map(part => part.total).sort((a, b) => b - a),
  };
}

/** Numbers ordered `rows` 1, 1, 3. A row whose rank is already correct keeps its identity. */
export function assignRanks(rows: readonly RankingRow[]): RankingRow[] {
  let previousRank = 0;
  return rows.map((row, index) => {
    if (row.status !== 'ranked') {
      return row;
    }
    previousRank = row.isTiedWithPrevious ? previousRank : index + 1;
    return row.rank === previousRank ? row : {...row, rank: previousRank};
  });
}

type Separator = TieBreak | 'shared' | null;

/** Returns the tie-break that separates two ranked neighbours, `shared` if none does, or null if their totals differ. */
function findSeparator(
  a: RankingEntry | undefined,
  b: RankingEntry,
  tieBreaks: readonly TieBreak[],
): Separator {
  if (
    a?.row.status !== 'ranked' ||
    b.row.status !== 'ranked' ||
    a.row.total !== b.row.total
  ) {
    return null;
  }
  return (
    tieBreaks.find(
      tieBreak => TIE_COMPARATORS[tieBreak](a.tieValues, b.tieValues) !== 0,
    ) ?? 'shared'
  );
}

function compareEntries(
  a: RankingEntry,
  b: RankingEntry,
  tieBreaks: readonly TieBreak[],
): number {
  if (a.row.status !== b.row.status) {
    return (
      ROW_STATUSES.indexOf(a.row.status) - ROW_STATUSES.indexOf(b.row.status)
    );
  }
  if (a.row.total !== b.row.total) {
    return (b.row.total ?? 0) - (a.row.total ?? 0);
  }
  const separator = findSeparator(a, b, tieBreaks);
  if (separator && separator !== 'shared') {
    return TIE_COMPARATORS[separator](a.tieValues, b.tieValues);
  }
  return a.listOrder - b.listOrder;
}

/** Returns the tie-break that separates a rank from the next one. `startIndex` follows the rank's first row. */
function findNextTieBreak(
  separators: readonly Separator[],
  startIndex: number,
): TieBreak | undefined {
  for (let index = startIndex; ; index++) {
    const separator = separators[index];
    if (separator !== 'shared') {
      return separator ?? undefined;
    }
  }
}

/** Sorts `entries` and annotates each row with its rank and ties. It is fastest if they are almost in order. */
export function rankEntries(
  entries: readonly RankingEntry[],
  tieBreaks: readonly TieBreak[],
): RankingRow[] {
  const sortedEntries = [...entries].sort((a, b) =>
    compareEntries(a, b, tieBreaks),
  );
  const separators = sortedEntries.map((entry, index) =>
    findSeparator(sortedEntries[index - 1], entry, tieBreaks),
  );
  let rank = 0;
  let tieBreak: TieBreak | undefined;
  return sortedEntries.map(({row}, index) => {
    if (row.status !== 'ranked') {
      return row;
    }
    const separator = separators[index];
    if (separator === 'shared') {
      return {...row, rank, tieBreak, isTiedWithPrevious: true};
    }
    rank = index + 1;
    tieBreak = separator ?? findNextTieBreak(separators, index + 1);
    return {...row, rank, tieBreak};
  });
}
