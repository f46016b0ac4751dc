import type {IndexedProgram, Ranking, Role} from '@chalkmark/contract';
import {eq, sql} from 'drizzle-orm';
import type {ServerContext} from '../context';
import type {Database} from '../database/database';
import {defineSharedRead} from '../database/defineSharedRead';
import {definePreparedQuery} from '../database/preparedQuery';
import {readCompetition, readProgram} from '../program/readCompetition';
import {omitHiddenMembers} from './hiddenMembers';
import {listRankingCategories} from './rankingState';
import {rankingVersions} from './tables';

const selectVersion = definePreparedQuery(database =>
  database
    .select({version: rankingVersions.version})
    .from(rankingVersions)
    .where(eq(rankingVersions.rankingId, sql.placeholder('rankingId')))
    .prepare('select_ranking_version'),
);

async function loadRankingVersion(
  database: Database,
  rankingId: string,
): Promise<number> {
  const [row] = await selectVersion(database).execute({rankingId});
  return row?.version ?? 0;
}

const readRankingVersion = defineSharedRead(loadRankingVersion);

function redactRanking(
  ranking: Ranking,
  program: IndexedProgram,
  role: Role,
): Ranking {
  const isHeldBack = listRankingCategories(program, ranking.rankingId).some(
    category => category.isHeldBack,
  );
  if (isHeldBack && role !== 'admin') {
    return {...ranking, isWithheld: true, tables: []};
  }
  return role === 'viewer' ? omitHiddenMembers(program, ranking) : ranking;
}

export async function readRanking(
  context: ServerContext,
  competitionId: string,
  rankingId: string,
  role: Role,
): Promise<Ranking> {
  const currentProgram = await readProgram(context, competitionId);
  const version = await readRankingVersion(context.database, rankingId);
  const cached = context.rankingCache.findState({
    rankingId,
    programVersion: currentProgram.version,
    version,
  });
  if (cached) {
    return redactRanking(cached.ranking, currentProgram, role);
  }
  return readCompetition(
    context,
    competitionId,
    async ({database, program}) => {
      const state = await context.rankingCache.getState(
        database,
        program,
        rankingId,
        await loadRankingVersion(database, rankingId),
      );
      return redactRanking(state.ranking, program, role);
    },
  );
}
