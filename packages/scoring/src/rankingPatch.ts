import {assignRanks} from './rankEntries';
import type {RankingRow} from './rankingTypes';

/** A row and its index in the new table. */
interface RowChange {
  index: number;
  row: RankingRow;
}

/** Lists the rows of `changedIds`, and every other row whose tie annotation differs, in index order. */
export function diffRankingRows(
  before: readonly RankingRow[],
  after: readonly RankingRow[],
  changedIds: ReadonlySet<string>,
): RowChange[] {
  // The other rows keep their relative order, so both tables can be walked in step.
  const unchangedRows = before.filter(row => !changedIds.has(row.id));
  const changes: RowChange[] = [];
  let unchangedIndex = 0;
  after.forEach((row, index) => {
    const previousRow = changedIds.has(row.id)
      ? undefined
      : unchangedRows[unchangedIndex++];
    if (
      !previousRow ||
      previousRow.tieBreak !== row.tieBreak ||
      previousRow.isTiedWithPrevious !== row.isTiedWithPrevious
    ) {
      changes.push({index, row});
    }
  });
  return changes;
}

/** Applies the output of `diffRankingRows` to `rows` and renumbers the other rows. */
export function applyRowChanges(
  rows: readonly RankingRow[],
  changes: readonly RowChange[],
): RankingRow[] {
  const changedIds = new Set(changes.map(change => change.row.id));
  const patchedRows = rows.filter(row => !changedIds.has(row.id));
  for (const {index, row} of changes) {
    patchedRows.splice(index, 0, row);
  }
  return assignRanks(patchedRows);
}
