import {toNameKey, type Program} from '@chalkmark/contract';
import type {RoutineKey, RuleSet} from '@chalkmark/scoring';
import {uniq, uniqBy} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {getLocalDate} from '../../backend/src/clock';
import {requireFound} from '../../backend/src/http/ApiError';
import type {ApiClient} from '../apiClient';
import type {ReplayRow} from './readReplayFile';

/** A row of the file with the ids that the server gave it. */
export type ResolvedRow = ReplayRow & {key: RoutineKey; categoryId: string};

interface ReplayRules {
  ruleSet: RuleSet;
  /** Without it there is no team ranking. */
  countingScoreCount?: number;
}

function resolveRows(program: Program, rows: ReplayRow[]): ResolvedRow[] {
  const gymnastsByStartNo = new Map(
    program.gymnasts.map(gymnast => [gymnast.startNo, gymnast]),
  );
  const apparatusByNameKey = new Map(
    program.apparatus.map(apparatus => [toNameKey(apparatus.name), apparatus]),
  );
  return rows.map(row => {
    const gymnast = requireFound(
      gymnastsByStartNo.get(row.start_no),
      'start_no',
    );
    const apparatus = requireFound(
      apparatusByNameKey.get(toNameKey(row.apparatus)),
      'apparatus',
    );
    return {
      ...row,
      categoryId: gymnast.categoryId,
      key: {
        gymnastId: gymnast.id,
        apparatusId: apparatus.id,
        attempt: row.attempt,
      },
    };
  });
}

async function addTeams(
  api: ApiClient,
  program: Program,
  rows: ResolvedRow[],
  countingScoreCount: number,
): Promise<void> {
  const competitionId = program.competition.id;
  const {teamRankings} = await api.addTeamRanking({
    params: {competitionId},
    body: {
      name: 'Teams',
      categoryIds: program.categories.map(category => category.id),
      countingScoreCount,
    },
  });
  const teamRankingId = requireFound(teamRankings[0], 'teamRankingId').id;
  for (const name of uniq(rows.map(row => row.team)).filter(
    team => team !== '',
  )) {
    const gymnastIds = uniq(
      rows.filter(row => row.team === name).map(row => row.key.gymnastId),
    );
    await api.addTeam({
      params: {competitionId, teamRankingId},
      body: {name, gymnastIds},
    });
  }
}

/** Creates a live competition with the gymnasts, apparatus and teams in `rows`. */
export async function setUpCompetition(
  api: ApiClient,
  rows: ReplayRow[],
  rules: ReplayRules,
): Promise<{program: Program; rows: ResolvedRow[]}> {
  const today = getLocalDate(new Date(), 'UTC');
  const {competition} = await api.createCompetition({
    body: {
      name: 'Replay',
      venue: '',
      startDate: today,
      endDate: today,
      timeZone: 'UTC',
    },
  });
  const params = {competitionId: competition.id};
  const {categories} = await api.importStartList({
    params,
    body: {
      id: randomUUID(),
      defaultNames: {round: 'Round', squad: 'Squad', teamRanking: 'Teams'},
      rows: uniqBy(rows, row => row.start_no).map(row => ({
        startNo: row.start_no,
        firstName: row.first_name,
        lastName: row.last_name,
        clubName: row.club,
        birthYear: null,
        category: row.category,
      })),
    },
  });
  for (const category of categories) {
    const names = uniq(
      rows
        .filter(row => toNameKey(row.category) === toNameKey(category.name))
        .map(row => row.apparatus),
    );
    await api.applyApparatusSet({
      params,
      body: {names, categoryIds: [category.id]},
    });
  }

  const program = await api.setRules({params, body: {ruleSet: rules.ruleSet}});
  const resolvedRows = resolveRows(program, rows);
  const secondAttempts = resolvedRows.filter(row => row.attempt === 2);
  for (const {key, categoryId} of uniqBy(
    secondAttempts,
    row => row.categoryId + row.key.apparatusId,
  )) {
    await api.updatePanels({
      params,
      body: {
        apparatusIds: [key.apparatusId],
        categoryIds: [categoryId],
        attemptCount: 2,
      },
    });
  }
  if (rules.countingScoreCount) {
    await addTeams(api, program, resolvedRows, rules.countingScoreCount);
  }
  return {program: await api.startCompetition({params}), rows: resolvedRows};
}
