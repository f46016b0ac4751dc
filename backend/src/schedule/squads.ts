import {
  MAX_SQUADS_PER_ROUND,
  type IndexedProgram,
  type Round,
  type Squad,
  type SquadDetails,
} from '@chalkmark/contract';
import {joinDetails} from '@chalkmark/terms';
import {eq, max} from 'drizzle-orm';
import {getSingleRow} from '../database/database';
import {requireFound} from '../http/ApiError';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {requireRound} from '../program/requireRecords';
import {assertNameAvailable, assertWithinLimit} from '../program/setupChecks';
import {squads} from './tables';

function requireSquad(
  program: IndexedProgram,
  squadId: string,
): {squad: Squad; round: Round} {
  const squad = requireFound(program.squadsById.get(squadId), 'squadId');
  const round = requireFound(
    program.rounds.find(candidate => candidate.squads.includes(squad)),
    'squadId',
  );
  return {squad, round};
}

function assertValidSquad(
  program: IndexedProgram,
  round: Round,
  squad: SquadDetails & {id?: string},
): void {
  assertNameAvailable(round.squads, squad);
  if (squad.firstApparatusId) {
    requireFound(
      program.apparatusById.get(squad.firstApparatusId),
      'firstApparatusId',
    );
  }
}

function formatSquad(
  program: IndexedProgram,
  {name, firstApparatusId}: SquadDetails,
): string {
  return joinDetails(
    name,
    program.apparatusById.get(firstApparatusId ?? '')?.name,
  );
}

export async function addSquad(
  transaction: CompetitionTransaction,
  roundId: string,
  details: SquadDetails,
): Promise<void> {
  const {database, program} = transaction;
  const round = requireRound(program, roundId);
  assertValidSquad(program, round, details);
  assertWithinLimit(
    round.squads.length + 1,
    MAX_SQUADS_PER_ROUND,
    'squads in a round',
  );
  const {maxSortOrder} = getSingleRow(
    await database
      .select({maxSortOrder: max(squads.sortOrder)})
      .from(squads)
      .where(eq(squads.roundId, roundId)),
  );
  await database
    .insert(squads)
    .values({...details, roundId, sortOrder: (maxSortOrder ?? 0) + 1});
  transaction.recordAudit({
    action: 'scheduleChanged',
    targetId: roundId,
    valueAfter: formatSquad(program, details),
  });
}

export async function updateSquad(
  transaction: CompetitionTransaction,
  id: string,
  details: SquadDetails,
): Promise<void> {
  const {database, program} = transaction;
  const {squad, round} = requireSquad(program, id);
  assertValidSquad(program, round, {...details, id});
  await database.update(squads).set(details).where(eq(squads.id, id));
  transaction.recordAudit({
    action: 'scheduleChanged',
    targetId: round.id,
    valueBefore: formatSquad(program, squad),
    valueAfter: formatSquad(program, details),
  });
}

export async function deleteSquad(
  transaction: CompetitionTransaction,
  id: string,
): Promise<void> {
  const {database, program} = transaction;
  const {squad, round} = requireSquad(program, id);
  await database.delete(squads).where(eq(squads.id, id));
  transaction.recordAudit({
    action: 'scheduleChanged',
    targetId: round.id,
    valueBefore: formatSquad(program, squad),
  });
}
