import type {
  Gymnast,
  IndexedProgram,
  Squad,
  SquadMembers,
} from '@chalkmark/contract';
import {inArray, sql} from 'drizzle-orm';
import {intersection, union} from 'es-toolkit';
import {getIdPosition} from '../database/getIdPosition';
import {loadNextStartOrder} from '../gymnasts/gymnastQueries';
import {gymnasts} from '../gymnasts/tables';
import {requireFound} from '../http/ApiError';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {requireAllFound} from '../program/requireRecords';

function requireOptionalSquad(
  program: IndexedProgram,
  squadId: string | null,
): Squad | null {
  return squadId === null
    ? null
    : requireFound(program.squadsById.get(squadId), 'squadId');
}

/** Puts `gymnastIds` at the end of the squad's start order, in the given order. */
export async function appendToSquad(
  {database, program}: CompetitionTransaction,
  {squadId, gymnastIds}: SquadMembers,
): Promise<void> {
  const nextStartOrder = await loadNextStartOrder(
    database,
    program.competition.id,
  );
  await database
    .update(gymnasts)
    .set({
      squadId,
      startOrder: sql`${getIdPosition(gymnasts.id, gymnastIds)} + ${nextStartOrder - 1}`,
    })
    .where(inArray(gymnasts.id, gymnastIds));
}

export async function assignSquad(
  transaction: CompetitionTransaction,
  {squadId, gymnastIds}: SquadMembers,
): Promise<void> {
  const {program} = transaction;
  const squad = requireOptionalSquad(program, squadId);
  const movedGymnasts = requireAllFound(
    program.gymnastsById,
    gymnastIds,
    'gymnastIds',
  ).filter(gymnast => gymnast.squadId !== squadId);
  await appendToSquad(transaction, {
    squadId,
    gymnastIds: movedGymnasts.map(gymnast => gymnast.id),
  });
  for (const gymnast of movedGymnasts) {
    transaction.recordAudit({
      action: 'gymnastSquadChanged',
      targetId: gymnast.id,
      gymnastId: gymnast.id,
      valueBefore: requireOptionalSquad(program, gymnast.squadId)?.name ?? null,
      valueAfter: squad?.name ?? null,
    });
  }
}

/** Formats the start numbers of the gymnasts whose position in `order` differs from that in `otherOrder`. */
function formatMovedStartNumbers(
  order: readonly Gymnast[],
  otherOrder: readonly Gymnast[],
): string {
  return order
    .filter((gymnast, index) => gymnast !== otherOrder[index])
    .map(gymnast => gymnast.startNo)
    .join(', ');
}

/** Ignores a listed gymnast who has left the squad, so that a stale request moves no gymnast back. */
export async function setStartOrder(
  transaction: CompetitionTransaction,
  {squadId, gymnastIds}: SquadMembers,
): Promise<void> {
  const {program} = transaction;
  const squad = requireOptionalSquad(program, squadId);
  const orderBefore = program.gymnasts.filter(
    gymnast => gymnast.squadId === squadId,
  );
  const listedGymnasts = requireAllFound(
    program.gymnastsById,
    gymnastIds,
    'gymnastIds',
  );
  const orderAfter = union(
    intersection(listedGymnasts, orderBefore),
    orderBefore,
  );
  await appendToSquad(transaction, {
    squadId,
    gymnastIds: orderAfter.map(gymnast => gymnast.id),
  });
  transaction.recordAudit({
    action: 'scheduleChanged',
    targetId: squad?.id ?? program.competition.id,
    valueBefore: formatMovedStartNumbers(orderBefore, orderAfter),
    valueAfter: formatMovedStartNumbers(orderAfter, orderBefore),
  });
}
