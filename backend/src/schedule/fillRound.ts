import {
  toNameKey,
  type IndexedProgram,
  type Round,
  type RoundFill,
  type Squad,
} from '@chalkmark/contract';
import {buildRotations, fillSquads} from '@chalkmark/scoring';
import {eq} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {formatNames} from '../audit/formatNames';
import {ApiError} from '../http/ApiError';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {requireCategories, requireRound} from '../program/requireRecords';
import {appendToSquad} from './squadMembers';
import {squads} from './tables';

type FilledSquad = Squad & {gymnastIds: string[]};

/** Sets the first apparatus that the rotation plan picks for each squad, so that later changes do not move it. */
function pinFirstApparatus(
  program: IndexedProgram,
  round: Round,
  filledSquads: FilledSquad[],
): FilledSquad[] {
  const rotations = buildRotations({
    categories: program.categories,
    rounds: [{...round, squads: filledSquads}],
    gymnasts: filledSquads.flatMap(squad =>
      squad.gymnastIds
        .flatMap(id => program.gymnastsById.get(id) ?? [])
        .map(gymnast => ({...gymnast, squadId: squad.id})),
    ),
  });
  return filledSquads.map(squad => ({
    ...squad,
    firstApparatusId:
      rotations.find(rotation => rotation.squadId === squad.id)?.apparatusId ??
      null,
  }));
}

export async function fillRound(
  transaction: CompetitionTransaction,
  roundId: string,
  {categoryIds, squadCount, squadNamePrefix}: RoundFill,
): Promise<void> {
  const {database, program} = transaction;
  const round = requireRound(program, roundId);
  const categories = requireCategories(program, categoryIds);
  const categoryIdSet = new Set(categoryIds);
  const candidates = program.gymnasts
    .filter(gymnast => categoryIdSet.has(gymnast.categoryId))
    .sort((a, b) => a.startNo - b.startNo)
    .map(gymnast => ({...gymnast, clubKey: toNameKey(gymnast.clubName)}));
  const filledSquads = fillSquads(categories, candidates, squadCount).map(
    (gymnastIds, index) => ({
      id: randomUUID(),
      name: `${squadNamePrefix} ${index + 1}`,
      firstApparatusId: null,
      gymnastIds,
    }),
  );
  if (filledSquads.length > squadCount) {
    throw new ApiError(
      'TOO_FEW_SQUADS',
      `squadCount must be at least ${filledSquads.length}, one per apparatus set`,
      {
        field: 'squadCount',
        details: {minimum: filledSquads.length},
      },
    );
  }

  await database.delete(squads).where(eq(squads.roundId, roundId));
  for (const [sortOrder, {gymnastIds, ...squad}] of pinFirstApparatus(
    program,
    round,
    filledSquads,
  ).entries()) {
    await database.insert(squads).values({...squad, roundId, sortOrder});
    await appendToSquad(transaction, {squadId: squad.id, gymnastIds});
  }
  transaction.recordAudit({
    action: 'scheduleChanged',
    targetId: roundId,
    valueBefore: formatNames(round.squads) || null,
    valueAfter: filledSquads
      .map(squad => `${squad.name} (${squad.gymnastIds.length})`)
      .join(', '),
  });
}
