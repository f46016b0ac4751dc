import {getFieldEntry, type Identity, type Routine} from '@chalkmark/contract';
import {noop} from 'es-toolkit';
import {createLiveQueries, type LiveQuery} from 'data/queries/liveQueries';
import {
  findRoutine,
  mergeRoutines,
  type RoutineIndex,
} from 'data/queries/routineIndex';
import {replaceMarks} from 'data/redux/profileSlice';
import type {Unsubscribe} from 'platform/clientAdapters';
import {CompetitionSync} from './CompetitionSync';
import {MarkSender} from './MarkSender';
import {OfflineCache, PROGRAM_FORMAT, ROUTINES_FORMAT} from './OfflineCache';
import {startPaperSlipSender} from './paperSlipSender';
import type {ServiceContext, SessionHandle} from './serviceContext';

/** Removes each rejected mark whose field already holds the same value. */
function removeSettledMarks(
  {queryClient, store}: ServiceContext,
  routinesQuery: LiveQuery<RoutineIndex<Routine>>,
): void {
  const settledMarks = store.getState().profile.marks.filter(mark => {
    const entry = getFieldEntry(
      findRoutine<Routine>(
        queryClient.getQueryData(routinesQuery.queryKey),
        mark,
      ),
      mark.field,
    );
    return (
      mark.status === 'rejected' &&
      entry.state === 'sent' &&
      entry.value === mark.value
    );
  });
  if (settledMarks.length > 0) {
    store.dispatch(
      replaceMarks({
        removedIds: settledMarks.map(mark => mark.id),
        addedMarks: [],
      }),
    );
  }
}

async function startJudgeServices(
  context: ServiceContext,
  session: SessionHandle,
  competitionId: string,
  apparatusId: string,
): Promise<Unsubscribe> {
  const queries = createLiveQueries(context.repositories, competitionId);
  const routinesQuery = queries.getRoutines(apparatusId);
  const programCache = new OfflineCache(
    context,
    session.profileKey,
    queries.program,
    PROGRAM_FORMAT,
  );
  const routinesCache = new OfflineCache(
    context,
    session.profileKey,
    routinesQuery,
    ROUTINES_FORMAT,
  );
  await Promise.all([programCache.restore(), routinesCache.restore()]);

  const sender = new MarkSender(context, async routine => {
    context.queryPatcher.applyPatch(routinesQuery, routines =>
      mergeRoutines(routines, [routine]),
    );
    // Stored before the mark leaves the queue, so that an offline restart never shows its field as empty.
    await routinesCache.write();
  });
  const sync = new CompetitionSync(context, session, competitionId, () =>
    sender.retryNow(),
  );
  const cleanups = [
    programCache.observe(),
    routinesCache.observe(() => removeSettledMarks(context, routinesQuery)),
    context.store.subscribe(() => removeSettledMarks(context, routinesQuery)),
    () => sender.stop(),
    () => sync.stop(),
  ];
  return () => cleanups.forEach(cleanup => cleanup());
}

/** Starts the background work of a sign-in and returns the function that stops it. An administrator's scenes choose their own competition. */
export async function startSessionServices(
  context: ServiceContext,
  session: SessionHandle,
  identity: Identity,
): Promise<Unsubscribe> {
  if (identity.role === 'admin') {
    // Slips that cannot be read now stay in storage for the next start.
    await context.paperSlipQueue.restoreSlips().catch(noop);
    return startPaperSlipSender(context);
  }
  if (identity.apparatusId !== null) {
    return startJudgeServices(
      context,
      session,
      identity.competitionId,
      identity.apparatusId,
    );
  }
  const sync = new CompetitionSync(context, session, identity.competitionId);
  return () => sync.stop();
}
