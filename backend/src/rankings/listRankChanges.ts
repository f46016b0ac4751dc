import type {IndexedProgram, RuleImpact} from '@chalkmark/contract';
import type {
  KeyedRoutineResult,
  RankingRow,
  RankingTable,
} from '@chalkmark/scoring';
import {setImmediate} from 'node:timers/promises';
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
async function indexRows({
  program,
  scores,
}: CompetitionState): Promise<Map<string, TableRow>> {
  const tables: RankingTable[] = [];
  for (const {id} of [...program.categories, ...program.teamRankings]) {
    const {ranking} = await buildRankingState(program, id, scores);
    tables.push(...ranking.tables);
    await setImmediate();
  }
  return new Map(
    tables.flatMap(({apparatusId, rows}) =>
      rows.map(
        row => [`${row.id}/${apparatusId}`, {apparatusId, row}] as const,
      ),
    ),
  );
}

/** Lists the rows whose rank or total differs between two states of a competition. */
export async function listRankChanges(
  before: CompetitionState,
  after: CompetitionState,
): Promise<RuleImpact['ranks']> {
  const rowsBefore = await indexRows(before);
  const rowsAfter = await indexRows(after);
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
