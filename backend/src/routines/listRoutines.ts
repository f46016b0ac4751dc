import {
  findRoutineSetup,
  isInPassScope,
  type Identity,
  type Routine,
  type RoutineScore,
} from '@chalkmark/contract';
import {and, desc, eq, getTableColumns, gte, isNotNull} from 'drizzle-orm';
import {categories, panels} from '../categories/tables';
import {gymnasts} from '../gymnasts/tables';
import {ApiError} from '../http/ApiError';
import type {Database} from '../database/database';
import {collectRows} from '../database/forEachRow';
import type {CompetitionSnapshot} from '../program/readCompetition';
import {requireApparatus} from '../program/requireRecords';
import {redactRoutine} from './redactRoutine';
import {toRoutine} from './routineRows';
import {toRoutineScore} from './scoreRows';
import {routines, scores} from './tables';

export async function listApparatusRoutines(
  {database, program}: CompetitionSnapshot,
  identity: Identity,
  apparatusId: string,
): Promise<Routine[]> {
  if (identity.role !== 'admin' && identity.apparatusId !== apparatusId) {
    throw new ApiError('FORBIDDEN', 'the pass does not cover this apparatus', {
      field: 'apparatusId',
    });
  }
  requireApparatus(program, apparatusId);
  const query = database
    .select()
    .from(routines)
    .where(
      and(
        eq(routines.competitionId, program.competition.id),
        eq(routines.apparatusId, apparatusId),
      ),
    );
  return collectRows(database, query, row => {
    const category = findRoutineSetup(program, row)?.category;
    const isVisible =
      category &&
      (identity.role === 'admin' ||
        isInPassScope(identity, apparatusId, category.id));
    return isVisible
      ? redactRoutine(toRoutine(row, category.ruleSet), identity)
      : null;
  });
}

export async function listLatestScores(
  database: Database,
  competitionId: string,
): Promise<RoutineScore[]> {
  const rows = await database
    .selectDistinctOn([scores.apparatusId], getTableColumns(scores))
    .from(scores)
    .innerJoin(gymnasts, eq(gymnasts.id, scores.gymnastId))
    .innerJoin(
      categories,
      and(
        eq(categories.id, gymnasts.categoryId),
        eq(categories.isHeldBack, false),
      ),
    )
    .innerJoin(
      panels,
      and(
        eq(panels.categoryId, categories.id),
        eq(panels.apparatusId, scores.apparatusId),
        gte(panels.attemptCount, scores.attempt),
      ),
    )
    .where(
      and(
        eq(scores.competitionId, competitionId),
        isNotNull(scores.total),
        eq(scores.isUnderReview, false),
      ),
    )
    .orderBy(scores.apparatusId, desc(scores.updatedAt));
  return rows.map(toRoutineScore);
}
