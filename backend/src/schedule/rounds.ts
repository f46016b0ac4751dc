import {
  MAX_ROUND_COUNT,
  type Competition,
  type RoundDetails,
} from '@chalkmark/contract';
import {joinDetails} from '@chalkmark/terms';
import {eq, max} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {getSingleRow} from '../database/database';
import {ApiError} from '../http/ApiError';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {requireRound} from '../program/requireRecords';
import {assertNameAvailable, assertWithinLimit} from '../program/setupChecks';
import {rounds} from './tables';

function formatRound({
  name,
  date,
  startTime,
  isStartOrderRotated,
}: RoundDetails): string {
  return joinDetails(name, date, startTime, isStartOrderRotated && '123 → 231');
}

function assertCompetitionDay(
  {startDate, endDate}: Competition,
  date: string,
): void {
  if (date < startDate || date > endDate) {
    throw new ApiError(
      'ROUND_DATE_OUT_OF_RANGE',
      `date must be from ${startDate} to ${endDate}`,
      {field: 'date'},
    );
  }
}

export async function addRound(
  transaction: CompetitionTransaction,
  details: RoundDetails,
): Promise<void> {
  const {database, program} = transaction;
  const competitionId = program.competition.id;
  assertNameAvailable(program.rounds, details);
  assertCompetitionDay(program.competition, details.date);
  assertWithinLimit(program.rounds.length + 1, MAX_ROUND_COUNT, 'rounds');
  const {maxSortOrder} = getSingleRow(
    await database
      .select({maxSortOrder: max(rounds.sortOrder)})
      .from(rounds)
      .where(eq(rounds.competitionId, competitionId)),
  );
  const id = randomUUID();
  await database.insert(rounds).values({
    ...details,
    id,
    competitionId,
    sortOrder: (maxSortOrder ?? 0) + 1,
  });
  transaction.recordAudit({
    action: 'scheduleChanged',
    targetId: id,
    valueAfter: formatRound(details),
  });
}

export async function updateRound(
  transaction: CompetitionTransaction,
  id: string,
  details: RoundDetails,
): Promise<void> {
  const {database, program} = transaction;
  const round = requireRound(program, id);
  assertNameAvailable(program.rounds, {id, name: details.name});
  assertCompetitionDay(program.competition, details.date);
  await database.update(rounds).set(details).where(eq(rounds.id, id));
  transaction.recordAudit({
    action: 'scheduleChanged',
    targetId: id,
    valueBefore: formatRound(round),
    valueAfter: formatRound(details),
  });
}

export async function deleteRound(
  transaction: CompetitionTransaction,
  id: string,
): Promise<void> {
  const round = requireRound(transaction.program, id);
  await transaction.database.delete(rounds).where(eq(rounds.id, id));
  transaction.recordAudit({
    action: 'scheduleChanged',
    targetId: id,
    valueBefore: formatRound(round),
  });
}
