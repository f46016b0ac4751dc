import type {
  IndexedProgram,
  MarkReceipt,
  MarkSubmission,
  PassIdentity,
  RoutineSetup,
} from '@chalkmark/contract';
import {formatRoutineKey} from '@chalkmark/scoring';
import {loadSessions, toPrincipal} from '../auth/authenticate';
import {requirePassIdentity, type Principal} from '../auth/principal';
import type {ServerContext} from '../context';
import {ApiError, catchApiError} from '../http/ApiError';
import {
  runCompetitionTransaction,
  type CompetitionTransaction,
} from '../program/competitionTransaction';
import {saveRoutines} from '../routines/changeRoutines';
import {redactRoutine} from '../routines/redactRoutine';
import {assertOwnField, requireRoutineSetup} from '../routines/routineAccess';
import {lockRoutineRows, toRoutine} from '../routines/routineRows';
import {createBatcher} from '../utilities/createBatcher';
import {memoizeByIdentity} from '../utilities/memoizeByIdentity';
import {MarkBatch} from './MarkBatch';
import {loadMarks, toMark} from './markRows';

const MAX_BATCH_SIZE = 100;

interface MarkRequest {
  principal: Principal;
  submission: MarkSubmission;
}

function authorizeMark(
  program: IndexedProgram,
  {principal, submission}: MarkRequest,
): {pass: PassIdentity; setup: RoutineSetup} {
  const pass = requirePassIdentity(principal.identity);
  assertOwnField(pass, submission.field);
  return {pass, setup: requireRoutineSetup(program, pass, submission)};
}

/** A rejection is returned and not thrown, so that the other marks, and the record of the rejection, commit. */
async function storeMarks(
  context: ServerContext,
  transaction: CompetitionTransaction,
  requests: MarkRequest[],
): Promise<(MarkReceipt | ApiError)[]> {
  const {database, now, program} = transaction;
  // A forbidden mark must not lock or create a routine.
  const authorizations = requests.map(request =>
    catchApiError(() => authorizeMark(program, request)),
  );
  const submissions = requests
    .filter((_request, index) => !(authorizations[index] instanceof ApiError))
    .map(request => request.submission);
  const [sessions, lockedRows, storedMarks] = await Promise.all([
    loadSessions(
      database,
      requests.map(request => request.principal.tokenHash),
    ),
    lockRoutineRows(database, program.competition.id, submissions, now),
    // Statements run in this order, so this one sees the marks of any transaction that held those locks.
    loadMarks(
      database,
      requests.map(request => request.submission.id),
    ),
  ]);

  const batch = new MarkBatch(transaction, lockedRows, storedMarks);
  const decisions = requests.map(({principal, submission}, index) => {
    const authorization = authorizations[index];
    return authorization instanceof ApiError
      ? (batch.findOwnMark(submission, principal.identity.id) ?? authorization)
      : catchApiError(() => {
          // The pass is checked again under the competition's lock, which a revocation must wait for.
          const {pass, setup} = authorizeMark(program, {
            principal: toPrincipal(sessions.get(principal.tokenHash), now),
            submission,
          });
          return {pass, setup, ...batch.addMark(submission, pass, setup)};
        });
  });

  const savedRoutines = await saveRoutines(
    context,
    transaction,
    await batch.writeMarks(),
  );
  const savedRoutinesByKey = new Map(
    savedRoutines.map(routine => [formatRoutineKey(routine), routine]),
  );
  return decisions.map(decision => {
    if (decision instanceof ApiError) {
      return decision;
    }
    if (!('lockedRow' in decision)) {
      // The mark was stored before its field or routine left the pass.
      return {mark: toMark(decision), routine: null};
    }
    const {lockedRow, mark, pass, setup} = decision;
    const routine =
      savedRoutinesByKey.get(formatRoutineKey(mark)) ??
      toRoutine(lockedRow, setup.category.ruleSet);
    return {mark: toMark(mark), routine: redactRoutine(routine, pass)};
  });
}

const getMarkBatcher = memoizeByIdentity((context: ServerContext) =>
  createBatcher<MarkRequest, MarkReceipt>(
    (competitionId, requests) =>
      runCompetitionTransaction(
        context,
        {principal: null, competitionId},
        'shared',
        transaction => storeMarks(context, transaction, requests),
      ),
    MAX_BATCH_SIZE,
  ),
);

/** Stores a judge's mark exactly once, and resolves only after the commit. Marks that arrive together share a transaction. */
export function submitMark(
  context: ServerContext,
  principal: Principal,
  submission: MarkSubmission,
): Promise<MarkReceipt> {
  return getMarkBatcher(context)(
    requirePassIdentity(principal.identity).competitionId,
    {principal, submission},
  );
}
