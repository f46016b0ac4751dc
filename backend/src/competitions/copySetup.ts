import type {Program} from '@chalkmark/contract';
import {memoize} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {apparatus} from '../apparatus/tables';
import {categories, panels} from '../categories/tables';
import type {Database} from '../database/database';
import {insertRows} from '../database/insertRows';
import {teamRankingCategories, teamRankings} from '../teams/tables';

/** Copies the apparatus, categories, panels, rules and team rankings of `source`, but no people, rounds or results. */
export async function copySetup(
  database: Database,
  source: Program,
  competitionId: string,
): Promise<void> {
  const getCopyId = memoize((_sourceId: string) => randomUUID());
  await insertRows(
    database,
    apparatus,
    source.apparatus.map(({id, name, defaultPanel}, order) => ({
      id: getCopyId(id),
      competitionId,
      name,
      defaultPanel,
      order,
    })),
  );
  await insertRows(
    database,
    categories,
    source.categories.map(({id, name, ruleSet}, sortOrder) => ({
      id: getCopyId(id),
      competitionId,
      name,
      ruleSet,
      sortOrder,
    })),
  );
  await insertRows(
    database,
    panels,
    source.categories.flatMap(category =>
      category.panels.map((panel, sortOrder) => ({
        ...panel,
        categoryId: getCopyId(category.id),
        apparatusId: getCopyId(panel.apparatusId),
        sortOrder,
      })),
    ),
  );
  await insertRows(
    database,
    teamRankings,
    source.teamRankings.map(({id, name, countingScoreCount}) => ({
      id: getCopyId(id),
      competitionId,
      name,
      countingScoreCount,
    })),
  );
  await insertRows(
    database,
    teamRankingCategories,
    source.teamRankings.flatMap(ranking =>
      ranking.categoryIds.map(categoryId => ({
        teamRankingId: getCopyId(ranking.id),
        categoryId: getCopyId(categoryId),
      })),
    ),
  );
}
