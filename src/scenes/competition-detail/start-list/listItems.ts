import type {Category, Gymnast, IndexedProgram} from '@chalkmark/contract';
import {groupBy} from 'es-toolkit';
import {searchGymnasts} from 'scenes/shared/forms/searchGymnasts';

export type StartListItem =
  | {type: 'category'; id: string; category: Category; gymnastCount: number}
  | {type: 'gymnast'; id: string; gymnast: Gymnast};

/** Lists each category that has a match for `query`, followed by its matching gymnasts. */
export function buildListItems(
  program: IndexedProgram,
  query: string,
): StartListItem[] {
  const matchesByCategoryId = groupBy(
    searchGymnasts(program.gymnasts, query),
    gymnast => gymnast.categoryId,
  );
  return program.categories.flatMap((category): StartListItem[] => {
    const matches = matchesByCategoryId[category.id];
    return matches
      ? [
          {
            type: 'category',
            id: category.id,
            category,
            gymnastCount: matches.length,
          },
          ...matches.map(gymnast => ({
            type: 'gymnast' as const,
            id: gymnast.id,
            gymnast,
          })),
        ]
      : [];
  });
}
