import type {IndexedProgram} from '@chalkmark/contract';
import {eq} from 'drizzle-orm';
import {competitions} from '../competitions/tables';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {applyRuleChanges} from './applyRuleChanges';
import {
  runCompetitionTransaction,
  type CompetitionScope,
  type CompetitionTransaction,
} from './competitionTransaction';
import {assertFinalResultsUnchanged} from './finalResults';
import {loadProgram} from './loadProgram';

interface ProgramChangeScope extends CompetitionScope {
  /** Required if the change alters the rules of a routine that has marks. */
  reason?: string;
  isAllowedWhenClosed?: boolean;
}

export function assertNotClosed({competition}: IndexedProgram): void {
  if (competition.status === 'closed') {
    throw new ApiError('COMPETITION_READ_ONLY', 'the competition is closed');
  }
}

/**
 * The one way to change a competition's set-up. `work` writes its rows and audit entries. This function then
 * protects final results, rescores routines, requires a reason where one is due, and notifies every client to refetch.
 */
export function changeProgram(
  context: ServerContext,
  scope: ProgramChangeScope,
  work: (transaction: CompetitionTransaction) => Promise<void>,
): Promise<IndexedProgram> {
  return runCompetitionTransaction(
    context,
    scope,
    'exclusive',
    async transaction => {
      const {database, program: programBefore} = transaction;
      if (!scope.isAllowedWhenClosed) {
        assertNotClosed(programBefore);
      }
      await work(transaction);

      const programVersion = programBefore.version + 1;
      await database
        .update(competitions)
        .set({programVersion})
        .where(eq(competitions.id, scope.competitionId));
      const programAfter = await loadProgram(database, scope.competitionId);
      assertFinalResultsUnchanged(programBefore, programAfter);
      await applyRuleChanges(transaction, programAfter, scope.reason);
      transaction.publishEvent({type: 'program.changed', programVersion});
      return programAfter;
    },
  );
}
