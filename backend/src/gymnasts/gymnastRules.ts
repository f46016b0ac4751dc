import {MAX_GYMNAST_COUNT, type IndexedProgram} from '@chalkmark/contract';
import {ApiError, requireFound} from '../http/ApiError';
import {assertWithinLimit} from '../program/setupChecks';

export function assertGymnastCapacity(
  program: IndexedProgram,
  addedCount: number,
): void {
  assertWithinLimit(
    program.gymnasts.length + addedCount,
    MAX_GYMNAST_COUNT,
    'gymnasts',
  );
}

/** Throws START_NO_TAKEN if one of `startNumbers` is repeated or belongs to a gymnast of `program`. */
export function assertStartNumbersFree(
  program: IndexedProgram,
  startNumbers: readonly number[],
): void {
  const usedNumbers = new Set(program.gymnasts.map(gymnast => gymnast.startNo));
  for (const startNo of startNumbers) {
    if (usedNumbers.has(startNo)) {
      throw new ApiError('START_NO_TAKEN', `startNo ${startNo} is in use`, {
        field: 'startNo',
        details: {startNo},
      });
    }
    usedNumbers.add(startNo);
  }
}

export function canJoinTeam(
  program: IndexedProgram,
  teamId: string,
  categoryId: string,
): boolean {
  return program.teamRankings.some(
    ({categoryIds, teams}) =>
      categoryIds.includes(categoryId) &&
      teams.some(team => team.id === teamId),
  );
}

/** Checks the squad and the team that a request names for a gymnast of the category `categoryId`. */
export function assertMembershipsValid(
  program: IndexedProgram,
  {squadId, teamId}: {squadId?: string | null; teamId?: string | null},
  {startNo, categoryId}: {startNo: number; categoryId: string},
): void {
  if (squadId) {
    requireFound(program.squadsById.get(squadId), 'squadId');
  }
  if (!teamId) {
    return;
  }
  requireFound(program.teamsById.get(teamId), 'teamId');
  if (!canJoinTeam(program, teamId, categoryId)) {
    throw new ApiError(
      'TEAM_MEMBER_INELIGIBLE',
      "the ranking of teamId does not span the gymnast's category",
      {
        field: 'teamId',
        details: {startNo},
      },
    );
  }
}
