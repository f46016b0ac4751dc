import type {Category, IndexedProgram, NewGymnast} from '@chalkmark/contract';
import {listCircuit} from '@chalkmark/scoring';
import {SquadAllocator} from '@chalkmark/start-list';
import {groupBy, isSubset, minBy, omit, partition} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {formatGymnastDetails} from './gymnastAudit';
import {loadNextStartOrder} from './gymnastQueries';
import {
  assertGymnastCapacity,
  assertMembershipsValid,
  assertStartNumbersFree,
} from './gymnastRules';
import {resolveCategory} from './resolveCategory';
import {gymnasts} from './tables';

/**
 * For a category that no squad holds yet: the smallest squad that already visits its apparatus, or else an empty one.
 * Joining any other squad would change that squad's rotations.
 */
function findCompatibleSquadId(
  program: IndexedProgram,
  category: Category,
): string | null {
  const membersBySquadId = groupBy(
    program.gymnasts,
    gymnast => gymnast.squadId ?? '',
  );
  const apparatusIds = category.panels.map(panel => panel.apparatusId);
  const [emptySquads, filledSquads] = partition(
    [...program.squadsById.keys()].map(id => ({
      id,
      members: membersBySquadId[id] ?? [],
    })),
    squad => squad.members.length === 0,
  );
  const compatibleSquads = filledSquads.filter(squad =>
    isSubset(listCircuit(program.categories, squad.members), apparatusIds),
  );
  return (
    (minBy(compatibleSquads, squad => squad.members.length) ?? emptySquads[0])
      ?.id ?? null
  );
}

export async function addGymnast(
  transaction: CompetitionTransaction,
  input: NewGymnast,
): Promise<void> {
  const {database, program} = transaction;
  assertGymnastCapacity(program, 1);
  assertStartNumbersFree(program, [input.startNo]);
  const category = await resolveCategory(transaction, input.category);
  assertMembershipsValid(program, input, {
    startNo: input.startNo,
    categoryId: category.id,
  });

  const gymnast = {
    ...omit(input, ['category']),
    id: randomUUID(),
    competitionId: program.competition.id,
    categoryId: category.id,
    teamId: input.teamId ?? null,
    startOrder: await loadNextStartOrder(database, program.competition.id),
  };
  const squadId =
    input.squadId === undefined
      ? (new SquadAllocator(program.gymnasts).allocateSquad(gymnast) ??
        findCompatibleSquadId(program, category))
      : input.squadId;
  await database.insert(gymnasts).values({...gymnast, squadId});
  transaction.recordAudit({
    action: 'gymnastAdded',
    targetId: gymnast.id,
    gymnastId: gymnast.id,
    valueAfter: formatGymnastDetails(gymnast),
  });
}
