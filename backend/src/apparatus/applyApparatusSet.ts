import {
  MAX_APPARATUS_COUNT,
  toNameKey,
  type Apparatus,
  type ApparatusSet,
  type Category,
} from '@chalkmark/contract';
import {difference, union, uniqBy} from 'es-toolkit';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {requireCategories} from '../program/requireRecords';
import {assertWithinLimit} from '../program/setupChecks';
import {
  deleteApparatus,
  hasRecordedResults,
  insertApparatus,
  loadActivePassIds,
  storeApparatusOrder,
} from './apparatus';
import {listApparatusIds, storeCategoryApparatus} from './panels';

async function isApparatusInUse(
  transaction: CompetitionTransaction,
  apparatusId: string,
  categories: readonly Category[],
): Promise<boolean> {
  if (
    categories.some(category =>
      listApparatusIds(category).includes(apparatusId),
    )
  ) {
    return true;
  }
  const passIds = await loadActivePassIds(transaction.database, apparatusId);
  return passIds.length > 0 || hasRecordedResults(transaction, apparatusId);
}

/** An apparatus outside the set is deleted unless another category, a pass or a mark needs it. */
export async function applyApparatusSet(
  transaction: CompetitionTransaction,
  {names, categoryIds, reason}: ApparatusSet,
): Promise<void> {
  const {database, program} = transaction;
  const categories = requireCategories(program, categoryIds);
  const otherCategories = difference(program.categories, categories);

  const apparatusSet: Apparatus[] = [];
  for (const name of uniqBy(names, toNameKey)) {
    const existing = program.apparatus.find(
      candidate => toNameKey(candidate.name) === toNameKey(name),
    );
    apparatusSet.push(existing ?? (await insertApparatus(transaction, name)));
  }
  for (const category of categories) {
    await storeCategoryApparatus(transaction, category, apparatusSet, reason);
  }

  const keptApparatus: Apparatus[] = [];
  for (const existing of program.apparatus) {
    if (
      apparatusSet.includes(existing) ||
      (await isApparatusInUse(transaction, existing.id, otherCategories))
    ) {
      keptApparatus.push(existing);
    } else {
      await deleteApparatus(transaction, existing.id, reason);
    }
  }
  const orderedApparatus =
    otherCategories.length > 0
      ? union(keptApparatus, apparatusSet)
      : union(apparatusSet, keptApparatus);
  assertWithinLimit(orderedApparatus.length, MAX_APPARATUS_COUNT, 'apparatus');
  await storeApparatusOrder(database, orderedApparatus);
}
