import type {IndexedProgram, RuleImpact} from '@chalkmark/contract';
import type {KeyedRoutineResult, RankingRow} from '@chalkmark/scoring';
import {buildRankingState} from './rankingState';

interface CompetitionState {
  program: IndexedProgram;
  scores: KeyedRoutineResult[];
}

interface TableRow {
  apparatusId: string | null;
  row: RankingRow;
}

/** Maps row id and apparatus to the row, over every ranking of the competition. */
function indexRows({program, scores}: CompetitionState): Map<string, TableRow> {
  const tables = [...program.categories, ...program.teamRankings].flatMap(
    ({id}) => buildRankingState(program, id, scores).ranking.tables,
  );
  return new Map(
    tables.flatMap(({apparatusId, rows}) =>
      rows.map(
        row => [`${row.id}/${apparatusId}`, {apparatusId, row}] as const,
      ),
    ),
  );
}

/** Lists the rows whose rank or total differs between two states of a competition. */
export function listRankChanges(
  before: CompetitionState,
  after: CompetitionState,
): RuleImpact['ranks'] {
  const rowsBefore = indexRows(before);
  const rowsAfter = indexRows(after);
  return [...new Map([...rowsAfter, ...rowsBefore])]
    .map(([key, {apparatusId, row}]) => ({
      id: row.id,
      apparatusId,
      rankBefore: rowsBefore.get(key)?.row.rank ?? null,
      rankAfter: rowsAfter.get(key)?.row.rank ?? null,
      totalBefore: rowsBefore.get(key)?.row.total ?? null,
      totalAfter: rowsAfter.get(key)?.row.total ?? null,
    }))
    .filter(
      change =>
        change.rankBefore !== change.rankAfter ||
        change.totalBefore !== change.totalAfter,
    );
}
