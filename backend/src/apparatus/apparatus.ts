import {
  MAX_APPARATUS_COUNT,
  type Apparatus,
  type NewApparatus,
} from '@chalkmark/contract';
import {and, eq, inArray, ne} from 'drizzle-orm';
import {intersection, isEqual, union} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {formatNames} from '../audit/formatNames';
import type {Database} from '../database/database';
import {getIdPosition} from '../database/getIdPosition';
import {ApiError} from '../http/ApiError';
import {marks} from '../marks/tables';
import {revokePass} from '../passes/passChanges';
import {accessPasses} from '../passes/tables';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {
  requireAllFound,
  requireApparatus,
  requireCategories,
  requireCategory,
} from '../program/requireRecords';
import {assertNameAvailable, assertWithinLimit} from '../program/setupChecks';
import {routines, scores} from '../routines/tables';
import {listCategoryApparatus, storeCategoryApparatus} from './panels';
import {apparatus} from './tables';

export async function storeApparatusOrder(
  database: Database,
  apparatusList: readonly Apparatus[],
): Promise<void> {
  const ids = apparatusList.map(({id}) => id);
  await database
    .update(apparatus)
    .set({order: getIdPosition(apparatus.id, ids)})
    .where(inArray(apparatus.id, ids));
}

/** The caller sets the position with `storeApparatusOrder`. */
export async function insertApparatus(
  transaction: CompetitionTransaction,
  name: string,
): Promise<Apparatus> {
  const id = randomUUID();
  await transaction.database.insert(apparatus).values({
    id,
    competitionId: transaction.program.competition.id,
    name,
    order: 0,
  });
  transaction.recordAudit({
    action: 'apparatusAdded',
    targetId: id,
    valueAfter: name,
  });
  return {id, name};
}

export async function addApparatus(
  transaction: CompetitionTransaction,
  {name, categoryIds, reason}: NewApparatus,
): Promise<void> {
  const {database, program} = transaction;
  assertNameAvailable(program.apparatus, {name});
  assertWithinLimit(
    program.apparatus.length + 1,
    MAX_APPARATUS_COUNT,
    'apparatus',
  );
  const added = await insertApparatus(transaction, name);
  await storeApparatusOrder(database, [...program.apparatus, added]);
  for (const category of requireCategories(program, categoryIds)) {
    await storeCategoryApparatus(
      transaction,
      category,
      [...listCategoryApparatus(transaction, category), added],
      reason,
    );
  }
}

export async function renameApparatus(
  transaction: CompetitionTransaction,
  id: string,
  name: string,
): Promise<void> {
  const {database, program} = transaction;
  const before = requireApparatus(program, id);
  assertNameAvailable(program.apparatus, {id, name});
  await database.update(apparatus).set({name}).where(eq(apparatus.id, id));
  transaction.recordAudit({
    action: 'apparatusUpdated',
    targetId: id,
    valueBefore: before.name,
    valueAfter: name,
  });
}

/** A category follows the new order if it followed the old one. */
export async function reorderApparatus(
  transaction: CompetitionTransaction,
  apparatusIds: string[],
): Promise<void> {
  const {database, program} = transaction;
  const orderedApparatus = union(
    requireAllFound(program.apparatusById, apparatusIds, 'apparatusIds'),
    program.apparatus,
  );
  await storeApparatusOrder(database, orderedApparatus);
  transaction.recordAudit({
    action: 'apparatusUpdated',
    targetId: program.competition.id,
    valueBefore: formatNames(program.apparatus),
    valueAfter: formatNames(orderedApparatus),
  });
  for (const category of program.categories) {
    const categoryApparatus = listCategoryApparatus(transaction, category);
    if (
      isEqual(
        categoryApparatus,
        intersection(program.apparatus, categoryApparatus),
      )
    ) {
      await storeCategoryApparatus(
        transaction,
        category,
        intersection(orderedApparatus, categoryApparatus),
      );
    }
  }
}

export async function setCategoryApparatus(
  transaction: CompetitionTransaction,
  categoryId: string,
  {apparatusIds, reason}: {apparatusIds: string[]; reason?: string},
): Promise<void> {
  const {program} = transaction;
  await storeCategoryApparatus(
    transaction,
    requireCategory(program, categoryId),
    requireAllFound(program.apparatusById, apparatusIds, 'apparatusIds'),
    reason,
  );
}

/** Superseded marks count, and so do outcomes that need no mark, such as a zero. */
export async function hasRecordedResults(
  {database, program}: CompetitionTransaction,
  apparatusId: string,
): Promise<boolean> {
  const competitionId = program.competition.id;
  const [markCount, scoreCount] = await Promise.all([
    database.$count(
      marks,
      and(
        eq(marks.competitionId, competitionId),
        eq(marks.apparatusId, apparatusId),
      ),
    ),
    database.$count(
      scores,
      and(
        eq(scores.competitionId, competitionId),
        eq(scores.apparatusId, apparatusId),
        ne(scores.status, 'notStarted'),
      ),
    ),
  ]);
  return markCount + scoreCount > 0;
}

export async function loadActivePassIds(
  database: Database,
  apparatusId: string,
): Promise<string[]> {
  const passes = await database
    .select({id: accessPasses.id})
    .from(accessPasses)
    .where(
      and(
        eq(accessPasses.apparatusId, apparatusId),
        eq(accessPasses.revoked, false),
      ),
    );
  return passes.map(pass => pass.id);
}

export async function deleteApparatus(
  transaction: CompetitionTransaction,
  id: string,
  reason: string | undefined,
): Promise<void> {
  const {database, program} = transaction;
  const {name} = requireApparatus(program, id);
  if (await hasRecordedResults(transaction, id)) {
    throw new ApiError('APPARATUS_HAS_MARKS', `apparatus ${id} has marks`, {
      details: {name},
    });
  }
  for (const passId of await loadActivePassIds(database, id)) {
    await revokePass(transaction, passId);
  }
  // An undone outcome leaves empty rows, which no foreign key ties to the apparatus.
  for (const table of [routines, scores]) {
    await database
      .delete(table)
      .where(
        and(
          eq(table.competitionId, program.competition.id),
          eq(table.apparatusId, id),
        ),
      );
  }
  await database.delete(apparatus).where(eq(apparatus.id, id));
  transaction.recordAudit({
    action: 'apparatusDeleted',
    targetId: id,
    valueBefore: name,
    reason,
  });
}
