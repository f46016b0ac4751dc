import type {
  IndexedProgram,
  Ranking,
  RankingChangedEvent,
} from '@chalkmark/contract';

function isHiddenMember(
  program: IndexedProgram,
  member: {gymnastId: string},
): boolean {
  return program.gymnastsById.get(member.gymnastId)?.isHidden ?? false;
}

/** Removes hidden gymnasts from their teams' member lists, because a team names a club. The sums still count them. */
export function omitHiddenMembers(
  program: IndexedProgram,
  ranking: Ranking,
): Ranking {
  if (!program.teamRankingsById.has(ranking.rankingId)) {
    return ranking;
  }
  const tables = ranking.tables.map(table => ({
    ...table,
    rows: table.rows.map(row => ({
      ...row,
      teamResults: row.teamResults?.map(result => ({
        ...result,
        members: result.members.filter(
          member => !isHiddenMember(program, member),
        ),
      })),
    })),
  }));
  return {...ranking, tables};
}

export function hasHiddenMembers(
  program: IndexedProgram,
  event: RankingChangedEvent,
): boolean {
  return (event.tables ?? [])
    .flatMap(table => table.changes)
    .flatMap(change => change.row.teamResults ?? [])
    .some(result =>
      result.members.some(member => isHiddenMember(program, member)),
    );
}
