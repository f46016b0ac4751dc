import {
  compareRankingVersions,
  type Ranking,
  type RankingChangedEvent,
  type RoutineScore,
} from '@chalkmark/contract';
import {
  applyRowChanges,
  getRoutineProgress,
  isSameRoutine,
} from '@chalkmark/scoring';

/** Returns the patched data, or null if only a refetch can update it. Applying a patch twice changes nothing. */
export type Patch<Data> = (data: Data) => Data | null;

export function patchRanking(
  ranking: Ranking,
  event: RankingChangedEvent,
): Ranking | null {
  if (compareRankingVersions(event, ranking) <= 0) {
    return ranking;
  }
  const changedTables = event.tables;
  if (
    !changedTables ||
    event.programVersion !== ranking.programVersion ||
    event.version !== ranking.version + 1
  ) {
    return null;
  }
  const tables = ranking.tables.map(table => {
    const changes = changedTables.find(
      ({apparatusId}) => apparatusId === table.apparatusId,
    )?.changes;
    return changes
      ? {...table, rows: applyRowChanges(table.rows, changes)}
      : table;
  });
  return {...ranking, version: event.version, tables};
}

export function patchLatestScores(
  scores: RoutineScore[],
  score: RoutineScore,
): RoutineScore[] | null {
  const current = scores.find(
    ({apparatusId}) => apparatusId === score.apparatusId,
  );
  const isCurrentRoutine =
    current !== undefined && isSameRoutine(current, score);
  if (
    current &&
    (isCurrentRoutine
      ? current.version >= score.version
      : current.updatedAt > score.updatedAt)
  ) {
    return scores;
  }
  if (getRoutineProgress(score, false) === 'scored') {
    return [...scores.filter(other => other !== current), score];
  }
  // Only the server knows which score was the latest before the one that no longer counts.
  return isCurrentRoutine ? null : scores;
}
