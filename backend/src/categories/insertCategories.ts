import {
  getDefaultPanel,
  MAX_CATEGORY_COUNT,
  type Category,
  type Program,
} from '@chalkmark/contract';
import {RULE_PRESETS} from '@chalkmark/scoring';
import {count, eq, max} from 'drizzle-orm';
import {groupBy, maxBy} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {getSingleRow} from '../database/database';
import {insertRows} from '../database/insertRows';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {assertWithinLimit} from '../program/setupChecks';
import {categories, panels} from './tables';

type CategoryTemplate = Pick<Category, 'ruleSet' | 'panels' | 'isHeldBack'>;

function findMostCommon<Value>(values: readonly Value[]): Value | undefined {
  return maxBy(
    Object.values(groupBy(values, value => JSON.stringify(value))),
    group => group.length,
  )?.[0];
}

function getDefaultTemplate(program: Program): CategoryTemplate {
  const panelLists = program.categories
    .map(category => category.panels)
    .filter(list => list.length > 0);
  return {
    ruleSet:
      findMostCommon(program.categories.map(category => category.ruleSet)) ??
      RULE_PRESETS.standard,
    panels:
      findMostCommon(panelLists) ?? program.apparatus.map(getDefaultPanel),
    isHeldBack: false,
  };
}

/**
 * Appends and audits one category per name, and returns their ids in the order of `names`. The caller checks that the
 * names are available. By default they get the competition's most common rule set and panels.
 */
export async function insertCategories(
  transaction: CompetitionTransaction,
  names: readonly string[],
  template: CategoryTemplate = getDefaultTemplate(transaction.program),
): Promise<string[]> {
  const {database, program} = transaction;
  const competitionId = program.competition.id;
  const {categoryCount, maxSortOrder} = getSingleRow(
    await database
      .select({categoryCount: count(), maxSortOrder: max(categories.sortOrder)})
      .from(categories)
      .where(eq(categories.competitionId, competitionId)),
  );
  assertWithinLimit(
    categoryCount + names.length,
    MAX_CATEGORY_COUNT,
    'categories',
  );

  const rows = names.map((name, index) => ({
    id: randomUUID(),
    competitionId,
    name,
    sortOrder: (maxSortOrder ?? 0) + 1 + index,
    ruleSet: template.ruleSet,
    isHeldBack: template.isHeldBack,
  }));
  await insertRows(database, categories, rows);
  await insertRows(
    database,
    panels,
    rows.flatMap(row =>
      template.panels.map((panel, sortOrder) => ({
        ...panel,
        categoryId: row.id,
        sortOrder,
      })),
    ),
  );
  for (const {id, name} of rows) {
    transaction.recordAudit({
      action: 'categoryAdded',
      targetId: id,
      valueAfter: name,
    });
  }
  return rows.map(row => row.id);
}
