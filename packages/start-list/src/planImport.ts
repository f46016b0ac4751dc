import {
  toNameKey,
  type Gymnast,
  type GymnastDetails,
  type ImportRow,
  type NewImport,
  type Program,
  type Round,
  type TeamRanking,
} from '@chalkmark/contract';
import {groupBy, isSubset, pick, uniq} from 'es-toolkit';

import {RecordRegistry, type NamedRecord} from './RecordRegistry';
import {SquadAllocator} from './SquadAllocator';

type DefaultNames = NewImport['defaultNames'];
type CreateId = () => string;

/** The records that an import adds, each list in file order. */
export interface ImportPlan {
  categories: NamedRecord[];
  rounds: NamedRecord[];
  squads: (NamedRecord & {roundId: string})[];
  /** Null if every new team joins an existing ranking. */
  teamRanking: (NamedRecord & {categoryIds: string[]}) | null;
  teams: (NamedRecord & {teamRankingId: string})[];
  gymnasts: (GymnastDetails &
    Pick<Gymnast, 'categoryId' | 'squadId' | 'teamId'>)[];
}

/** A squad without a round is the first existing squad of that name, or else a new squad of the first round. */
function planSchedule(
  existingRounds: readonly Round[],
  rows: readonly ImportRow[],
  defaultNames: DefaultNames,
  createId: CreateId,
): Pick<ImportPlan, 'rounds' | 'squads'> & {squadIds: (string | null)[]} {
  const rounds = new RecordRegistry(existingRounds, createId);
  const squadsByRoundId = new Map(
    existingRounds.map(round => [
      round.id,
      new RecordRegistry(round.squads, createId),
    ]),
  );
  const firstRoundsBySquadKey = new Map(
    existingRounds
      .flatMap(round =>
        round.squads.map(squad => [toNameKey(squad.name), round] as const),
      )
      .reverse(),
  );

  function resolveSquadId(
    roundName: ImportRow['round'],
    squadName: string,
  ): string {
    const impliedRound =
      firstRoundsBySquadKey.get(toNameKey(squadName)) ?? existingRounds[0];
    const roundId = rounds.resolveId(
      roundName ?? impliedRound?.name ?? defaultNames.round,
    );
    const squads =
      squadsByRoundId.get(roundId) ?? new RecordRegistry([], createId);
    squadsByRoundId.set(roundId, squads);
    return squads.resolveId(squadName);
  }

  const squadIds = rows.map(({round, squad}) =>
    round || squad ? resolveSquadId(round, squad ?? defaultNames.squad) : null,
  );
  return {
    squadIds,
    rounds: rounds.newRecords,
    squads: [...squadsByRoundId].flatMap(([roundId, squads]) =>
      squads.newRecords.map(squad => ({...squad, roundId})),
    ),
  };
}

/** A new team joins the first ranking that spans all its categories. The other new teams share one new ranking. */
function planTeams(
  rankings: readonly TeamRanking[],
  rows: readonly (ImportRow & {categoryId: string})[],
  defaultNames: DefaultNames,
  createId: CreateId,
): Pick<ImportPlan, 'teamRanking' | 'teams'> & {teamIds: (string | null)[]} {
  const toTeamKey = (categoryId: string, name: string): string =>
    `${categoryId} ${toNameKey(name)}`;
  const existingIdsByKey = new Map(
    rankings.flatMap(({categoryIds, teams}) =>
      categoryIds.flatMap(categoryId =>
        teams.map(team => [toTeamKey(categoryId, team.name), team.id] as const),
      ),
    ),
  );
  const newTeams = new RecordRegistry([], createId);
  const members = rows.map(({categoryId, team}) => ({
    categoryId,
    teamId: team
      ? (existingIdsByKey.get(toTeamKey(categoryId, team)) ??
        newTeams.resolveId(team))
      : null,
  }));

  const membersByTeamId = groupBy(members, member => member.teamId ?? '');
  const listCategoryIds = (team: NamedRecord): string[] =>
    (membersByTeamId[team.id] ?? []).map(member => member.categoryId);
  const newRankingId = createId();
  const teams = newTeams.newRecords.map(team => ({
    ...team,
    teamRankingId:
      rankings.find(ranking =>
        isSubset(ranking.categoryIds, listCategoryIds(team)),
      )?.id ?? newRankingId,
  }));
  const categoryIds = uniq(
    teams
      .filter(team => team.teamRankingId === newRankingId)
      .flatMap(listCategoryIds),
  );
  return {
    teams,
    teamIds: members.map(member => member.teamId),
    teamRanking:
      categoryIds.length > 0
        ? {
            id: newRankingId,
            name: findFreeName(defaultNames.teamRanking, rankings),
            categoryIds,
          }
        : null,
  };
}

function findFreeName(
  baseName: string,
  records: readonly NamedRecord[],
): string {
  const usedKeys = new Set(records.map(record => toNameKey(record.name)));
  let name = baseName;
  for (let suffix = 2; usedKeys.has(toNameKey(name)); suffix += 1) {
    name = `${baseName} ${suffix}`;
  }
  return name;
}

/** Resolves the names in `rows` against `program`. The preview shows the plan, and the server stores it. */
export function planImport(
  program: Pick<Program, 'gymnasts' | 'rounds' | 'teamRankings'> & {
    categories: readonly NamedRecord[];
  },
  {rows, defaultNames}: Omit<NewImport, 'id'>,
  createId: CreateId,
): ImportPlan {
  const categories = new RecordRegistry(program.categories, createId);
  const categorizedRows = rows.map(row => ({
    ...row,
    categoryId: categories.resolveId(row.category),
  }));
  const {squadIds, ...schedule} = planSchedule(
    program.rounds,
    rows,
    defaultNames,
    createId,
  );
  const {teamIds, ...teams} = planTeams(
    program.teamRankings,
    categorizedRows,
    defaultNames,
    createId,
  );
  const squadAllocator = new SquadAllocator(program.gymnasts);
  const gymnasts = categorizedRows.map((row, index) => {
    const gymnast = {
      ...pick(row, [
        'startNo',
        'firstName',
        'lastName',
        'clubName',
        'birthYear',
        'categoryId',
      ]),
      teamId: teamIds[index] ?? null,
    };
    return {
      ...gymnast,
      squadId: squadIds[index] ?? squadAllocator.allocateSquad(gymnast),
    };
  });
  return {categories: categories.newRecords, ...schedule, ...teams, gymnasts};
}
