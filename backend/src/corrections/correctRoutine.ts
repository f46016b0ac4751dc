import type {Routine} from '@chalkmark/contract';
import type {RoutineKey} from '@chalkmark/scoring';
import type {Principal} from '../auth/principal';
import type {ServerContext} from '../context';
import {
  getCompetitionScope,
  runCompetitionTransaction,
  type CompetitionTransaction,
} from '../program/competitionTransaction';
import {createCategoryFinalError} from '../program/finalResults';
import {
  lockRoutine,
  saveRoutines,
  type LockedRoutine,
  type RoutineUpdate,
} from '../routines/changeRoutines';
import {redactRoutine} from '../routines/redactRoutine';

export interface CorrectionRequest<Body> {
  principal: Principal;
  params: RoutineKey & {competitionId: string};
  body: Body;
}

/** Writes a correction's own rows and audit entries, and returns the change to the routine. */
type Correction<Body> = (
  transaction: CompetitionTransaction,
  locked: LockedRoutine,
  body: Body,
) => Promise<RoutineUpdate>;

export async function lockCorrectableRoutine(
  transaction: CompetitionTransaction,
  key: RoutineKey,
): Promise<LockedRoutine> {
  const locked = await lockRoutine(transaction, key);
  if (locked.category.isFinal) {
    throw createCategoryFinalError(locked.category);
  }
  return locked;
}

export function correctRoutine<Body>(
  context: ServerContext,
  request: CorrectionRequest<Body>,
  correction: Correction<Body>,
): Promise<Routine> {
  return runCompetitionTransaction(
    context,
    getCompetitionScope(request),
    'shared',
    async transaction => {
      const locked = await lockCorrectableRoutine(transaction, request.params);
      const update = await correction(transaction, locked, request.body);
      const [routine] = await saveRoutines(context, transaction, [
        {locked, update},
      ]);
      return redactRoutine(routine, transaction.identity);
    },
  );
}
