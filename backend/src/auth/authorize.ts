import type {Role} from '@chalkmark/contract';
import {eq, sql} from 'drizzle-orm';
import {competitions} from '../competitions/tables';
import type {Database} from '../database/database';
import {definePreparedQuery} from '../database/preparedQuery';
import {ApiError, requireFound} from '../http/ApiError';
import type {Principal} from './principal';

const selectCompetitionClub = definePreparedQuery(database =>
  database
    .select({clubId: competitions.clubId})
    .from(competitions)
    .where(eq(competitions.id, sql.placeholder('competitionId')))
    .prepare('select_competition_club'),
);

export function assertRole(
  {identity}: Principal,
  roles: readonly Role[],
): void {
  if (!roles.includes(identity.role)) {
    throw new ApiError(
      'FORBIDDEN',
      `role ${identity.role} is not one of ${roles.join(', ')}`,
    );
  }
}

async function canAccessCompetition(
  database: Database,
  {identity, clubId}: Principal,
  competitionId: string,
): Promise<boolean> {
  if (identity.role !== 'admin') {
    return identity.competitionId === competitionId;
  }
  const [competition] = await selectCompetitionClub(database).execute({
    competitionId,
  });
  return requireFound(competition, 'competitionId').clubId === clubId;
}

export async function assertCompetitionAccess(
  database: Database,
  principal: Principal,
  competitionId: string,
): Promise<void> {
  if (!(await canAccessCompetition(database, principal, competitionId))) {
    throw new ApiError(
      'FORBIDDEN',
      'competitionId belongs to another club or pass',
      {field: 'competitionId'},
    );
  }
}
