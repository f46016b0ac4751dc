import type {Routine} from '@chalkmark/contract';
import {delay, noop} from 'es-toolkit';
import {replaceMarks, updateMarks} from 'data/redux/profileSlice';
import type {QueuedMark} from 'data/redux/storedProfile';
import type {Unsubscribe} from 'platform/clientAdapters';
import {
  AppError,
  getErrorCode,
  isRetryableError,
  isUnauthorizedError,
} from 'repositories/AppError';
import type {ServiceContext} from './serviceContext';

const BACKGROUND_DELAY_FACTOR = 5;

/** Posts queued marks one at a time, oldest first. A mark leaves the queue only after a valid response with its id. */
export class MarkSender {
  private readonly context: ServiceContext;
  private readonly onAccepted: (routine: Routine) => Promise<void>;
  private readonly cleanups: Unsubscribe[];
  private isDraining = false;
  private isStopped = false;
  /** Aborts the current request, and the pause after it. */
  private attempt = new AbortController();
  private attemptStartedAtMs = 0;
  private isRequestPending = false;

  constructor(
    context: ServiceContext,
    onAccepted: (routine: Routine) => Promise<void>,
  ) {
    this.context = context;
    this.onAccepted = onAccepted;
    this.cleanups = [
      context.store.subscribe(() => this.drainQueue()),
      context.adapters.lifecycle.subscribeToResume(() => this.retryNow()),
    ];
    void this.drainQueue();
  }

  /** Call it when the network may have returned. It ends a pause, or abandons a request that seems to hang. */
  retryNow(): void {
    if (
      !this.isRequestPending ||
      Date.now() - this.attemptStartedAtMs > this.context.timings.retryDelayMs
    ) {
      this.attempt.abort();
    }
  }

  stop(): void {
    this.isStopped = true;
    this.attempt.abort();
    this.cleanups.forEach(cleanup => cleanup());
  }

  private listQueuedMarks(): QueuedMark[] {
    return this.isStopped
      ? []
      : this.context.store
          .getState()
          .profile.marks.filter(mark => mark.status === 'queued');
  }

  private async drainQueue(): Promise<void> {
    if (this.isDraining) {
      return;
    }
    this.isDraining = true;
    for (
      let [mark] = this.listQueuedMarks();
      mark;
      [mark] = this.listQueuedMarks()
    ) {
      this.attempt = new AbortController();
      try {
        await this.sendMark(mark);
      } catch (error) {
        await this.handleFailure(mark, error);
      }
    }
    this.isDraining = false;
  }

  private async sendMark(mark: QueuedMark): Promise<void> {
    const {repositories, store} = this.context;
    store.dispatch(updateMarks({ids: [mark.id], changes: {isAttempted: true}}));
    this.attemptStartedAtMs = Date.now();
    this.isRequestPending = true;
    const receipt = await repositories.marks
      .submitMark({body: mark, signal: this.attempt.signal})
      .finally(() => {
        this.isRequestPending = false;
      });
    if (receipt.mark.id !== mark.id) {
      throw new AppError({
        code: 'OFFLINE',
        message: `the response is for mark ${receipt.mark.id}, expected ${mark.id}`,
      });
    }
    if (this.isStopped) {
      return;
    }
    if (receipt.routine) {
      await this.onAccepted(receipt.routine);
    }
    store.dispatch(replaceMarks({removedIds: [mark.id], addedMarks: []}));
  }

  private async handleFailure(mark: QueuedMark, error: unknown): Promise<void> {
    const {adapters, store, timings} = this.context;
    // A 401 ends the session, which stops this sender and leaves the mark queued.
    if (!isRetryableError(error) && !isUnauthorizedError(error)) {
      store.dispatch(
        updateMarks({
          ids: [mark.id],
          changes: {status: 'rejected', errorCode: getErrorCode(error)},
        }),
      );
      return;
    }
    store.dispatch(
      updateMarks({
        ids: this.listQueuedMarks().map(({id}) => id),
        changes: {wasQueued: true},
      }),
    );
    const delayMs =
      timings.retryDelayMs *
      (adapters.lifecycle.isInForeground() ? 1 : BACKGROUND_DELAY_FACTOR);
    await delay(delayMs, {signal: this.attempt.signal}).catch(noop);
  }
}
