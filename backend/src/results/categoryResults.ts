import {
  listUnfinishedRoutines,
  type Category,
  type Program,
  type UnfinishedRoutine,
} from '@chalkmark/contract';
import {eq} from 'drizzle-orm';
import type {Principal} from '../auth/principal';
import {categories} from '../categories/tables';
import type {ServerContext} from '../context';
import {lockCorrectableRoutine} from '../corrections/correctRoutine';
import {setOutcome} from '../corrections/routineCorrections';
import {ApiError} from '../http/ApiError';
import {changeProgram} from '../program/changeProgram';
import {
  getCompetitionScope,
  type CompetitionTransaction,
} from '../program/competitionTransaction';
import {requireCategory} from '../program/requireRecords';
import {toRoutine, upsertRoutines} from '../routines/routineRows';
import {loadCategoryScores, upsertScores} from '../routines/scoreRows';

interface CategoryRequest {
  principal: Principal;
  params: {competitionId: string; categoryId: string};
}

export function changeCategoryResult(
  context: ServerContext,
  request: CategoryRequest,
  change: (
    transaction: CompetitionTransaction,
    category: Category,
  ) => Promise<void>,
): Promise<Program> {
  return changeProgram(context, getCompetitionScope(request), transaction =>
    change(
      transaction,
      requireCategory(transaction.program, request.params.categoryId),
    ),
  );
}

async function updateCategoryFlags(
  {database}: CompetitionTransaction,
  category: Category,
  flags: Partial<Pick<Category, 'isFinal' | 'isHeldBack'>>,
): Promise<void> {
  await database
    .update(categories)
    .set(flags)
    .where(eq(categories.id, category.id));
}

async function loadUnfinishedRoutines(
  {database, program}: CompetitionTransaction,
  category: Category,
): Promise<UnfinishedRoutine[]> {
  const scores = await loadCategoryScores(database, [category.id]);
  return listUnfinishedRoutines(program, scores).filter(
    routine => routine.categoryId === category.id,
  );
}

export async function finaliseCategory(
  transaction: CompetitionTransaction,
  category: Category,
): Promise<void> {
  if (transaction.program.competition.status === 'draft') {
    throw new ApiError('COMPETITION_NOT_STARTED', 'the competition is a draft');
  }
  if (category.isFinal) {
    return;
  }
  const {length: count} = await loadUnfinishedRoutines(transaction, category);
  if (count > 0) {
    throw new ApiError(
      'CATEGORY_UNFINISHED',
      `${count} routines of category ${category.id} are unfinished or under review`,
      {details: {count}},
    );
  }
  await updateCategoryFlags(transaction, category, {isFinal: true});
  transaction.recordAudit({
    action: 'categoryFinalised',
    targetId: category.id,
    valueAfter: category.name,
  });
}

export async function reopenCategory(
  transaction: CompetitionTransaction,
  category: Category,
  reason: string,
): Promise<void> {
  if (!category.isFinal) {
    return;
  }
  await updateCategoryFlags(transaction, category, {isFinal: false});
  transaction.recordAudit({
    action: 'categoryReopened',
    targetId: category.id,
    valueAfter: category.name,
    reason,
  });
}

export async function setCategoryHeldBack(
  transaction: CompetitionTransaction,
  category: Category,
  isHeldBack: boolean,
): Promise<void> {
  if (category.isHeldBack === isHeldBack) {
    return;
  }
  await updateCategoryFlags(transaction, category, {isHeldBack});
  transaction.recordAudit({
    action: isHeldBack ? 'categoryHeldBack' : 'categoryReleased',
    targetId: category.id,
    valueAfter: category.name,
  });
}

/** Publishes no event per routine: the new program version invalidates the rankings and makes every client refetch. */
export async function setRemainingDidNotStart(
  transaction: CompetitionTransaction,
  category: Category,
): Promise<void> {
  const {database, now} = transaction;
  const routines = await loadUnfinishedRoutines(transaction, category);
  for (const key of routines.filter(({cause}) => cause === 'notStarted')) {
    const locked = await lockCorrectableRoutine(transaction, key);
    const row = {
      ...locked.row,
      ...(await setOutcome(transaction, locked, {outcome: 'didNotStart'})),
      version: locked.row.version + 1,
      updatedAt: now,
    };
    await Promise.all([
      upsertRoutines(database, [row]),
      upsertScores(database, row.competitionId, [
        toRoutine(row, category.ruleSet),
      ]),
    ]);
  }
}
