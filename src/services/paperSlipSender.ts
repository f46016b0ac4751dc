import {delay, noop} from 'es-toolkit';
import {createLiveQueries} from 'data/queries/liveQueries';
import {storeRoutine} from 'data/queries/storeRoutine';
import type {StoredPaperSlip} from 'data/redux/storedProfile';
import type {Unsubscribe} from 'platform/clientAdapters';
import {
  getErrorCode,
  isRetryableError,
  isUnauthorizedError,
} from 'repositories/AppError';
import type {ServiceContext} from './serviceContext';

/** Repeating the request is safe, because the server skips a field that already holds the value. */
async function sendPaperSlip(
  {paperSlipQueue, queryPatcher, repositories, timings}: ServiceContext,
  slip: StoredPaperSlip,
  signal: AbortSignal,
): Promise<void> {
  try {
    const routine = await repositories.corrections.enterMarks({
      params: slip,
      body: slip,
      signal,
    });
    const queries = createLiveQueries(repositories, slip.competitionId);
    storeRoutine(queryPatcher, queries, routine);
    paperSlipQueue.removeSlip(slip.id);
  } catch (error) {
    if (
      signal.aborted ||
      isRetryableError(error) ||
      isUnauthorizedError(error)
    ) {
      await delay(timings.retryDelayMs, {signal}).catch(noop);
    } else {
      paperSlipQueue.rejectSlip(slip, getErrorCode(error));
    }
  }
}

/** Posts an administrator's queued paper slips one at a time, oldest first, until the returned function is called. */
export function startPaperSlipSender(context: ServiceContext): Unsubscribe {
  const {store} = context;
  const controller = new AbortController();
  let isSending = false;

  async function sendNextSlip(): Promise<void> {
    const slip = store
      .getState()
      .paperSlips.find(({errorCode}) => errorCode === null);
    if (!slip || isSending || controller.signal.aborted) {
      return;
    }
    isSending = true;
    await sendPaperSlip(context, slip, controller.signal);
    isSending = false;
    void sendNextSlip();
  }

  const unsubscribe = store.subscribe(() => sendNextSlip());
  void sendNextSlip();
  return () => {
    controller.abort();
    unsubscribe();
  };
}
