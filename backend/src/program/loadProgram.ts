import {
  indexProgram,
  type Category,
  type Gymnast,
  type IndexedProgram,
  type Round,
  type TeamRanking,
} from '@chalkmark/contract';
import {eq, getTableColumns, inArray, sql} from 'drizzle-orm';
import {groupBy, omit} from 'es-toolkit';
import {apparatus} from '../apparatus/tables';
import {categories, panels} from '../categories/tables';
import {competitions} from '../competitions/tables';
import type {Database} from '../database/database';
import {collectRows} from '../database/forEachRow';
import {definePreparedQuery} from '../database/preparedQuery';
import {gymnasts} from '../gymnasts/tables';
import {requireFound} from '../http/ApiError';
import {rounds, squads} from '../schedule/tables';
import {teamRankingCategories, teamRankings, teams} from '../teams/tables';

const selectProgramVersion = definePreparedQuery(database =>
  database
    .select({version: competitions.programVersion})
    .from(competitions)
    .where(eq(competitions.id, sql.placeholder('competitionId')))
    .prepare('select_program_version'),
);

export async function loadProgramVersion(
  database: Database,
  competitionId: string,
): Promise<number> {
  const [row] = await selectProgramVersion(database).execute({competitionId});
  return requireFound(row, 'competitionId').version;
}

async function loadCategories(
  database: Database,
  competitionId: string,
): Promise<Category[]> {
  const rows = await database
    .select()
    .from(categories)
    .where(eq(categories.competitionId, competitionId))
    .orderBy(categories.sortOrder, categories.name);
  const panelRows = await database
    .select()
    .from(panels)
    .where(
      inArray(
        panels.categoryId,
        rows.map(row => row.id),
      ),
    )
    .orderBy(panels.sortOrder);
  const panelsByCategoryId = groupBy(panelRows, panel => panel.categoryId);
  return rows.map(row => ({
    ...omit(row, ['competitionId', 'sortOrder']),
    panels: (panelsByCategoryId[row.id] ?? []).map(panel =>
      omit(panel, ['categoryId', 'sortOrder']),
    ),
  }));
}

function loadGymnasts(
  database: Database,
  competitionId: string,
): Promise<Gymnast[]> {
  const query = database
    .select(
      omit(getTableColumns(gymnasts), [
        'competitionId',
        'startOrder',
        'importId',
      ]),
    )
    .from(gymnasts)
    .where(eq(gymnasts.competitionId, competitionId))
    .orderBy(gymnasts.startOrder, gymnasts.startNo);
  return collectRows(database, query, row => row);
}

async function loadRounds(
  database: Database,
  competitionId: string,
): Promise<Round[]> {
  const rows = await database
    .select()
    .from(rounds)
    .where(eq(rounds.competitionId, competitionId))
    .orderBy(rounds.date, rounds.startTime, rounds.sortOrder);
  const squadRows = await database
    .select()
    .from(squads)
    .where(
      inArray(
        squads.roundId,
        rows.map(row => row.id),
      ),
    )
    .orderBy(squads.sortOrder, squads.name);
  const squadsByRoundId = groupBy(squadRows, squad => squad.roundId);
  return rows.map(row => ({
    ...omit(row, ['competitionId', 'sortOrder']),
    squads: (squadsByRoundId[row.id] ?? []).map(squad =>
      omit(squad, ['roundId', 'sortOrder']),
    ),
  }));
}

async function loadTeamRankings(
  database: Database,
  competitionId: string,
): Promise<TeamRanking[]> {
  const rows = await database
    .select()
    .from(teamRankings)
    .where(eq(teamRankings.competitionId, competitionId))
    .orderBy(teamRankings.name, teamRankings.id);
  const ids = rows.map(row => row.id);
  const [categoryRows, teamRows] = await Promise.all([
    database
      .select()
      .from(teamRankingCategories)
      .where(inArray(teamRankingCategories.teamRankingId, ids))
      .orderBy(teamRankingCategories.categoryId),
    database
      .select()
      .from(teams)
      .where(inArray(teams.teamRankingId, ids))
      .orderBy(teams.name, teams.id),
  ]);
  const categoriesByRankingId = groupBy(categoryRows, row => row.teamRankingId);
  const teamsByRankingId = groupBy(teamRows, row => row.teamRankingId);
  return rows.map(row => ({
    ...omit(row, ['competitionId']),
    categoryIds: (categoriesByRankingId[row.id] ?? []).map(
      ({categoryId}) => categoryId,
    ),
    teams: (teamsByRankingId[row.id] ?? []).map(team =>
      omit(team, ['teamRankingId']),
    ),
  }));
}

/** Loads a program, bypassing the cache. `database` must be a snapshot or hold the competition's lock. */
export async function loadProgram(
  database: Database,
  competitionId: string,
): Promise<IndexedProgram> {
  const [row] = await database
    .select()
    .from(competitions)
    .where(eq(competitions.id, competitionId));
  const competition = requireFound(row, 'competitionId');
  return indexProgram({
    version: competition.programVersion,
    competition: omit(competition, ['clubId', 'ownerId', 'programVersion']),
    apparatus: await database
      .select({
        id: apparatus.id,
        name: apparatus.name,
        defaultPanel: apparatus.defaultPanel,
      })
      .from(apparatus)
      .where(eq(apparatus.competitionId, competitionId))
      .orderBy(apparatus.order, apparatus.name),
    categories: await loadCategories(database, competitionId),
    gymnasts: await loadGymnasts(database, competitionId),
    rounds: await loadRounds(database, competitionId),
    teamRankings: await loadTeamRankings(database, competitionId),
  });
}
