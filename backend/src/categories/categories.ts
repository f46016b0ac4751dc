import type {RuleSet} from '@chalkmark/scoring';
import {eq, inArray} from 'drizzle-orm';
import {isEqual, union} from 'es-toolkit';
import {formatNames} from '../audit/formatNames';
import type {Database} from '../database/database';
import {getIdPosition} from '../database/getIdPosition';
import {ApiError} from '../http/ApiError';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {requireCategories, requireCategory} from '../program/requireRecords';
import {assertNameAvailable} from '../program/setupChecks';
import {
  deleteDependentTeamRankings,
  removeCategoryFromPasses,
} from './categoryReferences';
import {insertCategories} from './insertCategories';
import {categories} from './tables';

export async function addCategory(
  transaction: CompetitionTransaction,
  name: string,
): Promise<void> {
  assertNameAvailable(transaction.program.categories, {name});
  await insertCategories(transaction, [name]);
}

export async function renameCategory(
  transaction: CompetitionTransaction,
  id: string,
  name: string,
): Promise<void> {
  const {database, program} = transaction;
  const category = requireCategory(program, id);
  assertNameAvailable(program.categories, {id, name});
  await database.update(categories).set({name}).where(eq(categories.id, id));
  transaction.recordAudit({
    action: 'categoryUpdated',
    targetId: id,
    valueBefore: category.name,
    valueAfter: name,
  });
}

export async function storeCategoryOrder(
  database: Database,
  categoryIds: string[],
): Promise<void> {
  await database
    .update(categories)
    .set({sortOrder: getIdPosition(categories.id, categoryIds)})
    .where(inArray(categories.id, categoryIds));
}

export async function reorderCategories(
  transaction: CompetitionTransaction,
  {categoryIds, reason}: {categoryIds: string[]; reason?: string},
): Promise<void> {
  const {database, program} = transaction;
  const orderedCategories = union(
    requireCategories(program, categoryIds),
    program.categories,
  );
  await storeCategoryOrder(
    database,
    orderedCategories.map(category => category.id),
  );
  transaction.recordAudit({
    action: 'categoryUpdated',
    targetId: program.competition.id,
    valueBefore: formatNames(program.categories),
    valueAfter: formatNames(orderedCategories),
    reason,
  });
}

export async function deleteCategory(
  transaction: CompetitionTransaction,
  id: string,
  reason: string | undefined,
): Promise<void> {
  const {database, program} = transaction;
  const {name} = requireCategory(program, id);
  if (program.gymnasts.some(gymnast => gymnast.categoryId === id)) {
    throw new ApiError('CATEGORY_NOT_EMPTY', `category ${id} has gymnasts`, {
      details: {name},
    });
  }
  await removeCategoryFromPasses(transaction, id);
  await deleteDependentTeamRankings(transaction, id);
  await database.delete(categories).where(eq(categories.id, id));
  transaction.recordAudit({
    action: 'categoryDeleted',
    targetId: id,
    valueBefore: name,
    reason,
  });
}

export async function setRules(
  transaction: CompetitionTransaction,
  {
    categoryIds,
    ruleSet,
    reason,
  }: {categoryIds?: string[]; ruleSet: RuleSet; reason?: string},
): Promise<void> {
  const changedCategories = requireCategories(
    transaction.program,
    categoryIds,
  ).filter(category => !isEqual(category.ruleSet, ruleSet));
  await transaction.database
    .update(categories)
    .set({ruleSet})
    .where(
      inArray(
        categories.id,
        changedCategories.map(category => category.id),
      ),
    );
  for (const category of changedCategories) {
    transaction.recordAudit({
      action: 'rulesChanged',
      targetId: category.id,
      valueBefore: JSON.stringify(category.ruleSet),
      valueAfter: JSON.stringify(ruleSet),
      reason,
    });
  }
}
