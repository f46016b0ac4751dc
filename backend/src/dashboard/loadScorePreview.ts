import {PREVIEW_GYMNAST_COUNT, type RoutineScore} from '@chalkmark/contract';
import {inArray} from 'drizzle-orm';
import {groupBy} from 'es-toolkit';
import type {CompetitionSnapshot} from '../program/readCompetition';
import {toRoutineScore} from '../routines/scoreRows';
import {scores} from '../routines/tables';

export async function loadScorePreview({
  database,
  program,
}: CompetitionSnapshot): Promise<{
  gymnastIds: string[];
  scores: RoutineScore[];
}> {
  const gymnastsByCategoryId = groupBy(
    program.gymnasts,
    gymnast => gymnast.categoryId,
  );
  const gymnastIds = program.categories
    .flatMap(({id}) => gymnastsByCategoryId[id] ?? [])
    .slice(0, PREVIEW_GYMNAST_COUNT)
    .map(({id}) => id);
  const rows = await database
    .select()
    .from(scores)
    .where(inArray(scores.gymnastId, gymnastIds));
  return {gymnastIds, scores: rows.map(toRoutineScore)};
}
