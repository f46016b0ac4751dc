import {eq} from 'drizzle-orm';
import {gymnasts} from '../gymnasts/tables';
import {ApiError, requireFound} from '../http/ApiError';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {requireCategory} from '../program/requireRecords';
import {
  copyCategoryReferences,
  removeCategoryFromPasses,
} from './categoryReferences';
import {categories} from './tables';

/** The target keeps its name and rules. It is held back if either category was, so that a merge reveals no result. */
export async function mergeCategory(
  transaction: CompetitionTransaction,
  categoryId: string,
  {targetCategoryId, reason}: {targetCategoryId: string; reason?: string},
): Promise<void> {
  const {database, program} = transaction;
  const source = requireCategory(program, categoryId);
  const target = requireFound(
    program.categoriesById.get(targetCategoryId),
    'targetCategoryId',
  );
  if (source === target) {
    throw new ApiError(
      'INVALID_INPUT',
      'targetCategoryId must differ from categoryId',
      {field: 'targetCategoryId'},
    );
  }

  await database
    .update(gymnasts)
    .set({categoryId: target.id})
    .where(eq(gymnasts.categoryId, source.id));
  await copyCategoryReferences(transaction, source.id, target.id);
  await removeCategoryFromPasses(transaction, source.id);
  await database.delete(categories).where(eq(categories.id, source.id));
  transaction.recordAudit({
    action: 'categoriesMerged',
    targetId: target.id,
    valueBefore: source.name,
    valueAfter: target.name,
    reason,
  });

  if (source.isHeldBack && !target.isHeldBack) {
    await database
      .update(categories)
      .set({isHeldBack: true})
      .where(eq(categories.id, target.id));
    transaction.recordAudit({
      action: 'categoryHeldBack',
      targetId: target.id,
      valueAfter: target.name,
    });
  }
}
