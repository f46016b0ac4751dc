import {
  listSetupBlockers,
  type CompetitionStatus,
  type Program,
} from '@chalkmark/contract';
import {eq} from 'drizzle-orm';
import type {ServerContext} from '../context';
import {anonymiseCompetition} from '../deletion/anonymiseCompetition';
import {ApiError} from '../http/ApiError';
import {notifyAccessChanged} from '../live/notifications';
import {changeProgram} from '../program/changeProgram';
import type {
  AuditRecord,
  CompetitionScope,
  CompetitionTransaction,
} from '../program/competitionTransaction';
import {competitions} from './tables';

async function setStatus(
  transaction: CompetitionTransaction,
  status: CompetitionStatus,
  auditRecord: Pick<AuditRecord, 'action' | 'reason'>,
): Promise<void> {
  const {id} = transaction.program.competition;
  await transaction.database
    .update(competitions)
    .set({status})
    .where(eq(competitions.id, id));
  transaction.recordAudit({...auditRecord, targetId: id});
}

export function startCompetition(
  context: ServerContext,
  scope: CompetitionScope,
): Promise<Program> {
  return changeProgram(context, scope, async transaction => {
    const {program} = transaction;
    if (program.competition.status !== 'draft') {
      throw new ApiError(
        'COMPETITION_NOT_DRAFT',
        'the competition is already live',
      );
    }
    const blockers = listSetupBlockers(program);
    if (blockers.includes('noGymnasts')) {
      throw new ApiError(
        'COMPETITION_HAS_NO_GYMNASTS',
        'the start list is empty',
      );
    }
    if (blockers.includes('noApparatus')) {
      throw new ApiError(
        'COMPETITION_HAS_NO_APPARATUS',
        'no category with gymnasts has an apparatus',
      );
    }
    await setStatus(transaction, 'live', {action: 'competitionStarted'});
  });
}

/** Closes a live competition and its passes' sockets. `scope.principal` is null if the server closes it by itself. */
export function closeCompetition(
  context: ServerContext,
  scope: CompetitionScope,
): Promise<Program> {
  return changeProgram(context, scope, async transaction => {
    const {competition} = transaction.program;
    if (competition.status === 'draft') {
      throw new ApiError('COMPETITION_NOT_STARTED', 'a draft cannot be closed');
    }
    await setStatus(transaction, 'closed', {action: 'competitionClosed'});
    if (competition.isAnonymisationPending) {
      await anonymiseCompetition(transaction);
    }
    await notifyAccessChanged(transaction.database, competition.id);
  });
}

export function reopenCompetition(
  context: ServerContext,
  scope: CompetitionScope,
  reason: string,
): Promise<Program> {
  return changeProgram(
    context,
    {...scope, isAllowedWhenClosed: true},
    async transaction => {
      const {status, isAnonymised} = transaction.program.competition;
      if (status !== 'closed') {
        throw new ApiError(
          'COMPETITION_STILL_OPEN',
          `only a closed competition can be reopened, but the status is ${status}`,
        );
      }
      if (isAnonymised) {
        throw new ApiError(
          'COMPETITION_ANONYMISED',
          'an anonymised competition cannot be reopened',
        );
      }
      await setStatus(transaction, 'live', {
        action: 'competitionReopened',
        reason,
      });
    },
  );
}
