import type {CategorySplit} from '@chalkmark/contract';
import {eq, inArray} from 'drizzle-orm';
import {partition} from 'es-toolkit';
import {getSingleRow} from '../database/database';
import {gymnasts} from '../gymnasts/tables';
import {ApiError} from '../http/ApiError';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {requireCategory} from '../program/requireRecords';
import {assertNameAvailable} from '../program/setupChecks';
import {storeCategoryOrder} from './categories';
import {copyCategoryReferences} from './categoryReferences';
import {insertCategories} from './insertCategories';
import {categories} from './tables';

/** Moves the younger gymnasts to a copy of the category, listed right after it. */
export async function splitCategory(
  transaction: CompetitionTransaction,
  categoryId: string,
  {minBirthYear, olderName, youngerName}: CategorySplit,
): Promise<void> {
  const {database, program} = transaction;
  const category = requireCategory(program, categoryId);
  const otherCategories = program.categories.filter(
    other => other !== category,
  );
  assertNameAvailable(otherCategories, {name: olderName}, 'olderName');
  assertNameAvailable(
    [...otherCategories, {id: categoryId, name: olderName}],
    {name: youngerName},
    'youngerName',
  );

  const [youngerGymnasts, olderGymnasts] = partition(
    program.gymnasts.filter(gymnast => gymnast.categoryId === categoryId),
    ({birthYear}) => birthYear !== null && birthYear >= minBirthYear,
  );
  if (youngerGymnasts.length === 0 || olderGymnasts.length === 0) {
    throw new ApiError(
      'SPLIT_PART_EMPTY',
      `minBirthYear ${minBirthYear} leaves one part with no gymnasts`,
      {
        field: 'minBirthYear',
      },
    );
  }

  const youngerId = getSingleRow(
    await insertCategories(transaction, [youngerName], category),
  );
  await database
    .update(categories)
    .set({name: olderName})
    .where(eq(categories.id, categoryId));
  await storeCategoryOrder(
    database,
    program.categories.flatMap(({id}) =>
      id === categoryId ? [id, youngerId] : id,
    ),
  );
  await database
    .update(gymnasts)
    .set({categoryId: youngerId})
    .where(
      inArray(
        gymnasts.id,
        youngerGymnasts.map(gymnast => gymnast.id),
      ),
    );
  await copyCategoryReferences(transaction, categoryId, youngerId);
  transaction.recordAudit({
    action: 'categorySplit',
    targetId: categoryId,
    valueBefore: category.name,
    valueAfter: `${olderName}, ${youngerName}`,
  });
}
