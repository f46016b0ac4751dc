import {toNameKey, type Category, type NewGymnast} from '@chalkmark/contract';
import {insertCategories} from '../categories/insertCategories';
import {getSingleRow} from '../database/database';
import {requireFound} from '../http/ApiError';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {loadProgram} from '../program/loadProgram';

/** Returns the category that `reference` names, and creates it if the name is new. */
export async function resolveCategory(
  transaction: CompetitionTransaction,
  reference: NewGymnast['category'],
): Promise<Category> {
  const {database, program} = transaction;
  if ('id' in reference) {
    return requireFound(
      program.categoriesById.get(reference.id),
      'category.id',
    );
  }
  const isMatch = ({name}: Category): boolean =>
    toNameKey(name) === toNameKey(reference.name);
  const existingCategory = program.categories.find(isMatch);
  if (existingCategory) {
    return existingCategory;
  }
  await insertCategories(transaction, [reference.name]);
  const {categories} = await loadProgram(database, program.competition.id);
  return getSingleRow(categories.filter(isMatch));
}
