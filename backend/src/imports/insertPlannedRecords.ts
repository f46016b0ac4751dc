import {
  DEFAULT_COUNTING_SCORE_COUNT,
  MAX_ROUND_COUNT,
  MAX_SQUADS_PER_ROUND,
  MAX_TEAM_COUNT,
  MAX_TEAM_RANKING_COUNT,
  toNameKey,
  type NewImport,
} from '@chalkmark/contract';
import type {ImportPlan, NamedRecord} from '@chalkmark/start-list';
import {eq, max} from 'drizzle-orm';
import {countBy, differenceBy, uniq, uniqBy, zipWith} from 'es-toolkit';
import {insertCategories} from '../categories/insertCategories';
import {getSingleRow} from '../database/database';
import {insertRows} from '../database/insertRows';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {assertWithinLimit} from '../program/setupChecks';
import {rounds, squads} from '../schedule/tables';
import {teamRankingCategories, teamRankings, teams} from '../teams/tables';

export async function insertMissingCategories(
  transaction: CompetitionTransaction,
  {rows}: NewImport,
): Promise<NamedRecord[]> {
  const names = differenceBy(
    uniqBy(uniq(rows.map(row => row.category)), toNameKey),
    transaction.program.categories.map(category => category.name),
    toNameKey,
  );
  const ids = await insertCategories(transaction, names);
  return zipWith(ids, names, (id, name) => ({id, name}));
}

/** New rounds are on the competition's first day, after the existing ones. */
export async function insertPlannedSchedule(
  {database, program}: CompetitionTransaction,
  plan: ImportPlan,
): Promise<void> {
  assertWithinLimit(
    program.rounds.length + plan.rounds.length,
    MAX_ROUND_COUNT,
    'rounds',
  );
  for (const [roundId, newCount] of Object.entries(
    countBy(plan.squads, squad => squad.roundId),
  )) {
    const existingCount = program.roundsById.get(roundId)?.squads.length ?? 0;
    assertWithinLimit(
      existingCount + newCount,
      MAX_SQUADS_PER_ROUND,
      'squads in a round',
    );
  }

  const {id: competitionId, startDate} = program.competition;
  const {maxRoundOrder, maxSquadOrder} = getSingleRow(
    await database
      .select({
        maxRoundOrder: max(rounds.sortOrder),
        maxSquadOrder: max(squads.sortOrder),
      })
      .from(rounds)
      .leftJoin(squads, eq(squads.roundId, rounds.id))
      .where(eq(rounds.competitionId, competitionId)),
  );
  await insertRows(
    database,
    rounds,
    plan.rounds.map((round, index) => ({
      ...round,
      competitionId,
      date: startDate,
      sortOrder: (maxRoundOrder ?? 0) + 1 + index,
    })),
  );
  await insertRows(
    database,
    squads,
    plan.squads.map((squad, index) => ({
      ...squad,
      sortOrder: (maxSquadOrder ?? 0) + 1 + index,
    })),
  );
}

export async function insertPlannedTeams(
  {database, program}: CompetitionTransaction,
  plan: ImportPlan,
): Promise<void> {
  assertWithinLimit(
    program.teamsById.size + plan.teams.length,
    MAX_TEAM_COUNT,
    'teams',
  );
  if (plan.teamRanking) {
    assertWithinLimit(
      program.teamRankings.length + 1,
      MAX_TEAM_RANKING_COUNT,
      'team rankings',
    );
    const {id, name, categoryIds} = plan.teamRanking;
    await database.insert(teamRankings).values({
      id,
      name,
      competitionId: program.competition.id,
      countingScoreCount: DEFAULT_COUNTING_SCORE_COUNT,
    });
    await insertRows(
      database,
      teamRankingCategories,
      categoryIds.map(categoryId => ({teamRankingId: id, categoryId})),
    );
  }
  await insertRows(database, teams, plan.teams);
}
