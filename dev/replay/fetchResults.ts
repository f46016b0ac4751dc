import type {Program} from '@chalkmark/contract';
import {
  formatDecimal,
  formatRoutineKey,
  type RankingRow,
  type Thousandths,
} from '@chalkmark/scoring';
import {keyBy} from 'es-toolkit';
import type {ApiClient} from '../apiClient';
import type {ResolvedRow} from './setUpCompetition';

function formatScore(value: Thousandths | null | undefined): string {
  return value === null || value === undefined ? '' : formatDecimal(value);
}

/** Returns the server's figures for each of `rows`, under the output's column names. */
export async function fetchResults(
  api: ApiClient,
  program: Program,
  rows: ResolvedRow[],
): Promise<Record<string, unknown>[]> {
  const params = {competitionId: program.competition.id};
  const scoresByKey = keyBy(await api.listScores({params}), formatRoutineKey);
  const gymnastsById = keyBy(program.gymnasts, gymnast => gymnast.id);
  const rankingRows = new Map<string, RankingRow>();
  for (const {id: rankingId} of [
    ...program.categories,
    ...program.teamRankings,
  ]) {
    for (const table of (await api.getRanking({params: {...params, rankingId}}))
      .tables) {
      table.rows.forEach(row =>
        rankingRows.set(row.id + (table.apparatusId ?? ''), row),
      );
    }
  }

  return rows.map(({key, ...row}) => {
    const score = scoresByKey[formatRoutineKey(key)]?.score;
    const apparatusRow = rankingRows.get(key.gymnastId + key.apparatusId);
    const allAroundRow = rankingRows.get(key.gymnastId);
    const teamRow = rankingRows.get(gymnastsById[key.gymnastId]?.teamId ?? '');
    return {
      start_no: row.start_no,
      apparatus: row.apparatus,
      attempt: row.attempt,
      e_score: formatScore(score?.eScore),
      routine_total: formatScore(score?.total),
      apparatus_total: formatScore(apparatusRow?.total),
      apparatus_rank: apparatusRow?.rank,
      aa_total: formatScore(allAroundRow?.total),
      aa_rank: allAroundRow?.rank,
      team_total: formatScore(teamRow?.total),
      team_rank: teamRow?.rank,
    };
  });
}
