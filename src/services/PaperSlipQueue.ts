import {attempt, noop} from 'es-toolkit';
import {removePaperSlip, upsertPaperSlips} from 'data/redux/paperSlipsSlice';
import {throwStorageError} from 'data/redux/PersistentStore';
import type {AppStore} from 'data/redux/store';
import {
  getProfileKey,
  paperSlipSchema,
  type PaperSlip,
  type StoredPaperSlip,
} from 'data/redux/storedProfile';
import type {KeyValueStorage} from 'platform/clientAdapters';

const SLIP_KEY_PREFIX = 'chalkmark:paper-slip:';

/** Persists an administrator's paper slips. Her browser tabs share no lock, so each slip has a storage key of its own. */
export class PaperSlipQueue {
  private readonly store: AppStore;
  private readonly storage: KeyValueStorage;
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(store: AppStore, storage: KeyValueStorage) {
    this.store = store;
    this.storage = storage;
  }

  /** Loads the open profile's slips into the store. A corrupt slip stays in storage. */
  async restoreSlips(): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter(
      key =>
        key.startsWith(SLIP_KEY_PREFIX) && key.endsWith(this.getKeySuffix()),
    );
    const texts = await Promise.all(keys.map(key => this.storage.getItem(key)));
    const slips = texts.flatMap(text => {
      const [, slip] = attempt(() =>
        paperSlipSchema.parse(JSON.parse(text ?? '')),
      );
      return slip ?? [];
    });
    this.store.dispatch(upsertPaperSlips(slips));
  }

  /** Queues `slip` at once. Rejects with STORAGE_FAILED if it is held only in memory. */
  enqueueSlip(slip: PaperSlip): Promise<void> {
    const sequenceNumbers = this.store
      .getState()
      .paperSlips.map(({sequenceNumber}) => sequenceNumber);
    return this.storeSlip({
      ...slip,
      sequenceNumber: Math.max(0, ...sequenceNumbers) + 1,
    }).catch(throwStorageError);
  }

  /** If this write or that of `removeSlip` fails, the slip is sent again after a restart, which is safe. */
  rejectSlip(slip: StoredPaperSlip, errorCode: string): void {
    this.storeSlip({...slip, errorCode}).catch(noop);
  }

  removeSlip(id: string): void {
    const key = this.getStorageKey(id);
    this.store.dispatch(removePaperSlip(id));
    this.chainWrite(() => this.storage.removeItem(key)).catch(noop);
  }

  private storeSlip(slip: StoredPaperSlip): Promise<void> {
    const key = this.getStorageKey(slip.id);
    this.store.dispatch(upsertPaperSlips([slip]));
    return this.chainWrite(() =>
      this.storage.setItem(key, JSON.stringify(slip)),
    );
  }

  /** Writes are chained, so that a slip's removal never precedes its write. */
  private chainWrite(write: () => Promise<void>): Promise<void> {
    this.lastWrite = this.lastWrite.catch(noop).then(write);
    return this.lastWrite;
  }

  private getStorageKey(id: string): string {
    return SLIP_KEY_PREFIX + id + this.getKeySuffix();
  }

  private getKeySuffix(): string {
    const {serverUrl, identity} = this.store.getState().profile;
    return `:${getProfileKey(serverUrl, identity?.id ?? '')}`;
  }
}
