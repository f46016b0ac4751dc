import {toNameKey} from './primitives';
import type {Gymnast, Program, TeamRanking} from './program';

export interface ClubTeamCandidate {
  name: string;
  members: Gymnast[];
}

/** Groups by club the gymnasts of `ranking`'s categories who have a club and no team. Guests and withdrawn gymnasts are left out. */
export function listClubTeamCandidates(
  program: Program,
  ranking: TeamRanking,
): ClubTeamCandidate[] {
  const categoryIds = new Set(ranking.categoryIds);
  const clubsByNameKey = new Map<string, ClubTeamCandidate>();
  for (const gymnast of program.gymnasts) {
    const {categoryId, clubName, teamId, isGuest, isWithdrawn} = gymnast;
    if (
      categoryIds.has(categoryId) &&
      clubName &&
      !teamId &&
      !isGuest &&
      !isWithdrawn
    ) {
      const nameKey = toNameKey(clubName);
      const club = clubsByNameKey.get(nameKey) ?? {name: clubName, members: []};
      club.members.push(gymnast);
      clubsByNameKey.set(nameKey, club);
    }
  }
  return [...clubsByNameKey.values()];
}
