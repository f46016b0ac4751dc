import {isSameRoutine} from '@chalkmark/scoring';
import {v4 as generateUuid} from 'uuid';
import {replaceMarks, updateMarks} from 'data/redux/profileSlice';
import type {Profile, QueuedMark} from 'data/redux/storedProfile';
import {AppError} from 'repositories/AppError';
import {clearOfflineCaches} from './OfflineCache';
import {requireProfileLock} from './profileLock';
import type {ServiceContext} from './serviceContext';

/** A confirmed mark. `revision` is that of the field when the judge began to type. */
export type MarkDraft = Pick<
  QueuedMark,
  | 'gymnastId'
  | 'apparatusId'
  | 'attempt'
  | 'field'
  | 'value'
  | 'revision'
  | 'startNo'
  | 'apparatusName'
>;

/** The marks that a signed-out pass left on this device. */
export interface OrphanedQueue extends Pick<
  Profile,
  'serverUrl' | 'competitionId' | 'marks'
> {
  profileKey: string;
}

function isSameField(a: MarkDraft, b: MarkDraft): boolean {
  return isSameRoutine(a, b) && a.field === b.field;
}

export function canEditMark(mark: QueuedMark): boolean {
  return (
    mark.status === 'rejected' ||
    (mark.status === 'queued' && !mark.isAttempted)
  );
}

/** Writes marks to the device's storage. `MarkSender` sends them from there. */
export class MarkQueue {
  private readonly context: ServiceContext;

  constructor(context: ServiceContext) {
    this.context = context;
  }

  /**
   * Resolves once all `drafts` are in storage, without waiting for the network. A draft replaces an editable mark in its field.
   * Rejects with STORAGE_FAILED, leaving the queue as it was, if the write fails.
   */
  async enqueueMarks(drafts: readonly MarkDraft[]): Promise<void> {
    const {marks} = this.context.store.getState().profile;
    if (
      marks.some(
        mark =>
          !canEditMark(mark) &&
          drafts.some(
            draft =>
              isSameField(mark, draft) && mark.revision === draft.revision,
          ),
      )
    ) {
      throw new AppError({
        code: 'ALREADY_SUBMITTED',
        message: 'a mark for the same field and revision is already being sent',
      });
    }
    const clientCreatedAt = new Date().toISOString();
    await this.storeMarks(
      drafts.map(draft => ({
        ...draft,
        id: generateUuid(),
        clientCreatedAt,
        status: 'storing',
        isAttempted: false,
        wasQueued: false,
        errorCode: null,
      })),
      marks.filter(
        mark =>
          canEditMark(mark) && drafts.some(draft => isSameField(mark, draft)),
      ),
    );
  }

  /** Removes a rejected mark, or a queued one that has not been attempted. */
  discardMark(id: string): void {
    const {store} = this.context;
    if (
      store
        .getState()
        .profile.marks.some(mark => mark.id === id && canEditMark(mark))
    ) {
      store.dispatch(replaceMarks({removedIds: [id], addedMarks: []}));
    }
  }

  async listOrphanedQueues(): Promise<OrphanedQueue[]> {
    const {persistentStore} = this.context;
    const queues: OrphanedQueue[] = [];
    for (const profileKey of await persistentStore.listProfileKeys()) {
      const profile = await persistentStore.readStoredProfile(profileKey);
      if (profile && profile.marks.length > 0 && !this.isOpenProfile(profile)) {
        queues.push({
          profileKey,
          serverUrl: profile.serverUrl,
          competitionId: profile.competitionId,
          marks: profile.marks,
        });
      }
    }
    return queues;
  }

  /** Moves the marks of `profileKey`, which must belong to the same server and competition, into the signed-in pass's queue. */
  adoptOrphanedQueue(profileKey: string): Promise<void> {
    const {persistentStore, store} = this.context;
    return this.removeOrphanedProfile(profileKey, async () => {
      const orphan = await persistentStore.readStoredProfile(profileKey);
      const {serverUrl, competitionId, marks} = store.getState().profile;
      if (
        orphan?.serverUrl !== serverUrl ||
        orphan.competitionId !== competitionId
      ) {
        throw new AppError({
          code: 'FORBIDDEN',
          message: 'the queue belongs to another server or competition',
        });
      }
      // The marks keep their ids, so one that the server already holds is not stored twice.
      const newMarks = orphan.marks.filter(
        ({id}) => !marks.some(mark => mark.id === id),
      );
      await this.storeMarks(
        newMarks.map(mark => ({...mark, status: 'storing', errorCode: null})),
        [],
      );
    });
  }

  discardOrphanedQueue(profileKey: string): Promise<void> {
    return this.removeOrphanedProfile(profileKey);
  }

  private isOpenProfile(profile: Profile): boolean {
    return (
      profile.identity !== null &&
      profile.identity.id === this.context.store.getState().profile.identity?.id
    );
  }

  private async removeOrphanedProfile(
    profileKey: string,
    beforeRemoval?: () => Promise<void>,
  ): Promise<void> {
    const {adapters, persistentStore} = this.context;
    const releaseLock = await requireProfileLock(adapters, profileKey);
    try {
      await beforeRemoval?.();
      await persistentStore.removeProfile(profileKey);
      await clearOfflineCaches(adapters.storage, profileKey);
    } finally {
      releaseLock();
    }
  }

  private async storeMarks(
    addedMarks: QueuedMark[],
    replacedMarks: QueuedMark[],
  ): Promise<void> {
    const {persistentStore, store} = this.context;
    if (!store.getState().profile.identity) {
      throw new AppError({
        code: 'SESSION_ENDED',
        message: 'no profile is open to store the marks',
      });
    }
    const addedIds = addedMarks.map(mark => mark.id);
    store.dispatch(
      replaceMarks({
        removedIds: replacedMarks.map(mark => mark.id),
        addedMarks,
      }),
    );
    try {
      await persistentStore.flushProfile();
    } catch (error) {
      store.dispatch(
        replaceMarks({removedIds: addedIds, addedMarks: replacedMarks}),
      );
      throw error;
    }
    store.dispatch(updateMarks({ids: addedIds, changes: {status: 'queued'}}));
  }
}
