import type {IndexedProgram, RankingChangedEvent} from '@chalkmark/contract';
import {diffRankingRows, type KeyedRoutineResult} from '@chalkmark/scoring';
import {sql} from 'drizzle-orm';
import {groupBy} from 'es-toolkit';
import {definePreparedQuery} from '../database/preparedQuery';
import {selectJsonRows} from '../database/rowWriter';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {requireGymnast} from '../program/requireRecords';
import {hasHiddenMembers} from './hiddenMembers';
import type {RankingCache} from './rankingCache';
import {
  advanceRankingState,
  listRankingCategories,
  type RankingState,
} from './rankingState';
import {rankingVersions} from './tables';

/** A result, a ranking that counts it, and the row that it changes there. */
interface RowResult {
  rankingId: string;
  rowId: string;
  result: KeyedRoutineResult;
}

const incrementVersions = definePreparedQuery(database =>
  database
    .insert(rankingVersions)
    .select(selectJsonRows(rankingVersions))
    .onConflictDoUpdate({
      target: rankingVersions.rankingId,
      set: {version: sql`${rankingVersions.version} + 1`},
    })
    .returning()
    .prepare('increment_ranking_versions'),
);

function listRowResults(
  program: IndexedProgram,
  result: KeyedRoutineResult,
): RowResult[] {
  const {id, categoryId, teamId} = requireGymnast(program, result.gymnastId);
  const rowResults = [{rankingId: categoryId, rowId: id, result}];
  const teamRanking = program.teamRankings.find(
    ranking =>
      ranking.categoryIds.includes(categoryId) &&
      ranking.teams.some(team => team.id === teamId),
  );
  if (teamRanking && teamId) {
    rowResults.push({rankingId: teamRanking.id, rowId: teamId, result});
  }
  return rowResults;
}

function createRankingEvent(
  before: RankingState,
  after: RankingState,
  changedRowIds: ReadonlySet<string>,
): RankingChangedEvent {
  const {rankingId, programVersion, version} = after.ranking;
  const tables = after.ranking.tables.flatMap((table, index) => {
    const tableBefore = before.ranking.tables[index];
    return table === tableBefore
      ? []
      : {
          apparatusId: table.apparatusId,
          changes: diffRankingRows(
            tableBefore?.rows ?? [],
            table.rows,
            changedRowIds,
          ),
        };
  });
  return {type: 'ranking.changed', rankingId, programVersion, version, tables};
}

/** Locks each ranking that counts `results`, raises its version and publishes its changed rows. Call it before the scores are written. */
export async function updateRankings(
  cache: RankingCache,
  transaction: CompetitionTransaction,
  results: KeyedRoutineResult[],
): Promise<void> {
  if (results.length === 0) {
    return;
  }
  const {database, program} = transaction;
  const rowResultsByRankingId = groupBy(
    results.flatMap(result => listRowResults(program, result)),
    rowResult => rowResult.rankingId,
  );
  // A fixed lock order prevents deadlocks.
  const firstVersions = Object.keys(rowResultsByRankingId)
    .sort()
    .map(rankingId => ({
      rankingId,
      competitionId: program.competition.id,
      version: 1,
    }));
  for (const {rankingId, version} of await incrementVersions(database).execute({
    rows: JSON.stringify(firstVersions),
  })) {
    const rowResults = rowResultsByRankingId[rankingId] ?? [];
    const before = await cache.getState(
      database,
      program,
      rankingId,
      version - 1,
    );
    const after = advanceRankingState(
      program,
      before,
      rowResults.map(({result}) => result),
    );
    const event = createRankingEvent(
      before,
      after,
      new Set(rowResults.map(({rowId}) => rowId)),
    );
    transaction.publishEvent(event, {
      hasHiddenMembers: hasHiddenMembers(program, event),
      categoryId: null,
      isPublic: !listRankingCategories(program, rankingId).some(
        category => category.isHeldBack,
      ),
    });
    transaction.runAfterCommit(() => cache.storeState(after));
  }
}
