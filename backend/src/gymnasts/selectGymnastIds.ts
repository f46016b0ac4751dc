import {inArray, type SQLWrapper} from 'drizzle-orm';
import type {Database} from '../database/database';
import {gymnasts} from './tables';

/** Returns a subquery of the ids of the gymnasts in `categoryIds`. */
export function selectGymnastIds(
  database: Database,
  categoryIds: string[],
): SQLWrapper {
  return database
    .select({id: gymnasts.id})
    .from(gymnasts)
    .where(inArray(gymnasts.categoryId, categoryIds));
}
