import {
  getDefaultPanel,
  type Apparatus,
  type Category,
  type FieldRemoval,
  type PanelUpdate,
  type Program,
} from '@chalkmark/contract';
import {
  FIELDS,
  findPanel,
  isEField,
  type Field,
  type Panel,
} from '@chalkmark/scoring';
import {and, eq} from 'drizzle-orm';
import {isEqual, omit, without} from 'es-toolkit';
import {formatNames} from '../audit/formatNames';
import {panels} from '../categories/tables';
import {insertRows} from '../database/insertRows';
import {ApiError} from '../http/ApiError';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {
  requireAllFound,
  requireApparatus,
  requireCategories,
} from '../program/requireRecords';
import {apparatus} from './tables';

function createPanel(
  apparatusId: string,
  fields: readonly Field[] = FIELDS,
): Panel {
  return {apparatusId, fields: [...fields], attemptCount: 1};
}

/** A new panel gets the fields that the apparatus has in another category, or else those of the category's first panel. */
function getOrCreatePanel(
  program: Program,
  category: Category,
  apparatusId: string,
): Panel {
  const template =
    program.categories
      .map(other => findPanel(other, apparatusId))
      .find(Boolean) ?? category.panels[0];
  return (
    findPanel(category, apparatusId) ??
    createPanel(apparatusId, template?.fields)
  );
}

export function listApparatusIds(category: Category): string[] {
  return category.panels.map(panel => panel.apparatusId);
}

export function listCategoryApparatus(
  {program}: CompetitionTransaction,
  category: Category,
): Apparatus[] {
  return requireAllFound(
    program.apparatusById,
    listApparatusIds(category),
    'apparatusId',
  );
}

/** Makes `category` use exactly `apparatusList`, in that order. The panels that it already has keep their settings. */
export async function storeCategoryApparatus(
  transaction: CompetitionTransaction,
  category: Category,
  apparatusList: readonly Apparatus[],
  reason?: string,
): Promise<void> {
  const {database, program} = transaction;
  const apparatusBefore = listCategoryApparatus(transaction, category);
  if (isEqual(apparatusBefore, apparatusList)) {
    return;
  }
  await database.delete(panels).where(eq(panels.categoryId, category.id));
  await insertRows(
    database,
    panels,
    apparatusList.map(({id}, sortOrder) => ({
      ...getOrCreatePanel(program, category, id),
      categoryId: category.id,
      sortOrder,
    })),
  );
  transaction.recordAudit({
    action: 'panelsChanged',
    targetId: category.id,
    valueBefore: formatNames(apparatusBefore) || null,
    valueAfter: formatNames(apparatusList),
    reason,
  });
}

function formatPanel({fields, attemptCount}: Panel): string {
  return `${fields.join(' ')}${attemptCount > 1 ? ` ×${attemptCount}` : ''}`;
}

async function updatePanel(
  transaction: CompetitionTransaction,
  categoryId: string,
  {before, after}: {before: Panel; after: Panel},
  reason: string | undefined,
): Promise<void> {
  if (isEqual(before, after)) {
    return;
  }
  await transaction.database
    .update(panels)
    .set(after)
    .where(
      and(
        eq(panels.categoryId, categoryId),
        eq(panels.apparatusId, after.apparatusId),
      ),
    );
  transaction.recordAudit({
    action: 'panelsChanged',
    targetId: categoryId,
    apparatusId: after.apparatusId,
    valueBefore: formatPanel(before),
    valueAfter: formatPanel(after),
    reason,
  });
}

async function updateDefaultPanel(
  transaction: CompetitionTransaction,
  {before, after}: {before: Panel; after: Panel},
): Promise<void> {
  await transaction.database
    .update(apparatus)
    .set({defaultPanel: omit(after, ['apparatusId'])})
    .where(eq(apparatus.id, after.apparatusId));
  transaction.recordAudit({
    action: 'apparatusUpdated',
    targetId: after.apparatusId,
    apparatusId: after.apparatusId,
    valueBefore: formatPanel(before),
    valueAfter: formatPanel(after),
  });
}

/** In a competition with no category, it changes the panels that the first categories will get. */
export async function updatePanels(
  transaction: CompetitionTransaction,
  {apparatusIds, categoryIds, fields, attemptCount, reason}: PanelUpdate,
): Promise<void> {
  const {program} = transaction;
  const apparatusList = requireAllFound(
    program.apparatusById,
    apparatusIds,
    'apparatusIds',
  );
  const applyUpdate = (panel: Panel): Panel => ({
    ...panel,
    fields: fields ?? panel.fields,
    attemptCount: attemptCount ?? panel.attemptCount,
  });
  if (program.categories.length === 0) {
    for (const before of apparatusList.map(getDefaultPanel)) {
      await updateDefaultPanel(transaction, {
        before,
        after: applyUpdate(before),
      });
    }
  }
  for (const category of requireCategories(program, categoryIds)) {
    for (const before of category.panels.filter(panel =>
      apparatusIds.includes(panel.apparatusId),
    )) {
      const after = applyUpdate(before);
      await updatePanel(transaction, category.id, {before, after}, reason);
    }
  }
}

export async function removePanelField(
  transaction: CompetitionTransaction,
  apparatusId: string,
  {field, categoryIds, reason}: FieldRemoval,
): Promise<void> {
  const {program} = transaction;
  requireApparatus(program, apparatusId);
  for (const category of requireCategories(program, categoryIds)) {
    const before = findPanel(category, apparatusId);
    if (!before) {
      continue;
    }
    const after = {...before, fields: without(before.fields, field)};
    if (!after.fields.some(isEField)) {
      throw new ApiError(
        'LAST_E_FIELD',
        `${field} is the only E field of a panel of category ${category.id}`,
        {
          field: 'field',
          details: {name: category.name},
        },
      );
    }
    await updatePanel(transaction, category.id, {before, after}, reason);
  }
}
