import {combineReducers, configureStore, type Reducer} from '@reduxjs/toolkit';
import {attemptAsync, noop} from 'es-toolkit';
import {
  getStoredState,
  persistReducer,
  persistStore,
  type PersistConfig,
  type Persistor,
} from 'redux-persist';
import {v4 as generateUuid} from 'uuid';
import type {KeyValueStorage} from 'platform/clientAdapters';
import {AppError} from 'repositories/AppError';
import {paperSlipsSlice} from './paperSlipsSlice';
import {preferencesSlice} from './preferencesSlice';
import {profileSlice, resetProfile} from './profileSlice';
import {sessionSlice} from './sessionSlice';
import type {AppStore, RootState} from './store';
import {
  PROFILE_FORMAT_VERSION,
  profileSchema,
  type Profile,
} from './storedProfile';

const PROFILE_KEY_PREFIX = 'chalkmark:profile:';
const CORRUPT_PROFILE_KEY_PREFIX = 'chalkmark:corrupt-profile:';

export function throwStorageError(cause: unknown): never {
  throw new AppError({code: 'STORAGE_FAILED', message: String(cause)});
}

/** Every mark that is read back was stored, and the oldest queued one may have been in flight. */
function recoverMarks(profile: Profile): Profile {
  const oldestId = profile.marks.find(mark => mark.status !== 'rejected')?.id;
  return {
    ...profile,
    marks: profile.marks.map(mark =>
      mark.status === 'rejected'
        ? mark
        : {
            ...mark,
            status: 'queued',
            wasQueued: true,
            isAttempted: mark.isAttempted || mark.id === oldestId,
          },
    ),
  };
}

/** The Redux store. Preferences persist under one key, and the `profile` slice under the key of the open profile. */
export class PersistentStore {
  readonly store: AppStore;
  private readonly persistor: Persistor;
  private readonly preferencesReducer: Reducer<RootState['preferences']>;
  private readonly storage: KeyValueStorage;
  private lastProfileWrite: Promise<void> = Promise.resolve();

  constructor(
    preferencesStorage: KeyValueStorage,
    profileStorage: KeyValueStorage,
  ) {
    this.storage = profileStorage;
    // With its default timeout, redux-persist treats slow storage as empty and then overwrites it.
    const config = {
      key: 'preferences',
      keyPrefix: 'chalkmark:',
      storage: preferencesStorage,
      timeout: 0,
    };
    this.preferencesReducer = persistReducer(
      config,
      preferencesSlice.reducer,
    ) as Reducer<RootState['preferences']>;
    this.store = configureStore({
      reducer: this.createRootReducer(profileSlice.reducer),
      // The actions of redux-persist hold functions.
      middleware: getDefaultMiddleware =>
        getDefaultMiddleware({serializableCheck: false, immutableCheck: false}),
    });
    this.persistor = persistStore(this.store);
  }

  waitForRehydration(slice: 'preferences' | 'profile'): Promise<void> {
    return new Promise(resolve => {
      const checkState = (): void => {
        if (this.store.getState()[slice]._persist?.rehydrated) {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = this.store.subscribe(checkState);
      checkState();
    });
  }

  async listProfileKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys().catch(throwStorageError);
    return keys
      .filter(key => key.startsWith(PROFILE_KEY_PREFIX))
      .map(key => key.slice(PROFILE_KEY_PREFIX.length));
  }

  /** Resolves to null if no profile, or a corrupt one, is stored under `profileKey`. */
  async readStoredProfile(profileKey: string): Promise<Profile | null> {
    return this.parseProfile(
      profileKey,
      await this.readProfileText(profileKey),
    );
  }

  /** Loads `profileKey` into the store and persists every later change. A corrupt profile is copied to another key first. */
  async openProfile(profileKey: string): Promise<void> {
    const text = await this.readProfileText(profileKey);
    const profile = await this.parseProfile(profileKey, text);
    if (text && !profile) {
      await this.storage
        .setItem(
          `${CORRUPT_PROFILE_KEY_PREFIX}${generateUuid()}:${profileKey}`,
          text,
        )
        .catch(throwStorageError);
    }
    const config = {
      ...this.createProfileConfig(profileKey),
      getStoredState: async () =>
        profile
          ? {
              ...profile,
              _persist: {version: PROFILE_FORMAT_VERSION, rehydrated: false},
            }
          : undefined,
    };
    this.store.replaceReducer(
      this.createRootReducer(
        persistReducer<RootState['profile']>(
          config,
          profileSlice.reducer,
        ) as Reducer<RootState['profile']>,
      ),
    );
    this.persistor.persist();
    await this.waitForRehydration('profile');
  }

  /** Stops persisting the `profile` slice and empties it. Call `flushProfile` first. */
  closeProfile(): void {
    this.store.replaceReducer(this.createRootReducer(profileSlice.reducer));
    this.store.dispatch(resetProfile());
  }

  /** Resolves once the current profile is in storage. Rejects with STORAGE_FAILED otherwise. */
  async flushProfile(): Promise<void> {
    await this.persistor.flush();
    await this.lastProfileWrite.catch(throwStorageError);
  }

  /** `profileKey` must not be open. */
  removeProfile(profileKey: string): Promise<void> {
    return this.storage
      .removeItem(PROFILE_KEY_PREFIX + profileKey)
      .catch(throwStorageError);
  }

  private readProfileText(profileKey: string): Promise<string | null> {
    return this.storage
      .getItem(PROFILE_KEY_PREFIX + profileKey)
      .catch(throwStorageError);
  }

  private async parseProfile(
    profileKey: string,
    text: string | null,
  ): Promise<Profile | null> {
    const config = this.createProfileConfig(profileKey);
    const [, state] = await attemptAsync(() =>
      getStoredState({
        ...config,
        storage: {...config.storage, getItem: async () => text},
      }),
    );
    const {data: profile} = profileSchema.safeParse(state);
    return profile ? recoverMarks(profile) : null;
  }

  private createRootReducer(profile: Reducer<Profile>): Reducer<RootState> {
    return combineReducers({
      session: sessionSlice.reducer,
      preferences: this.preferencesReducer,
      profile,
      paperSlips: paperSlipsSlice.reducer,
    });
  }

  private createProfileConfig(profileKey: string): PersistConfig<Profile> {
    return {
      key: profileKey,
      keyPrefix: PROFILE_KEY_PREFIX,
      version: PROFILE_FORMAT_VERSION,
      timeout: 0,
      storage: {
        getItem: (key: string) => this.storage.getItem(key),
        removeItem: (key: string) => this.storage.removeItem(key),
        setItem: (key: string, value: string) => {
          // Writes are chained, so that an older state never lands last.
          this.lastProfileWrite = this.lastProfileWrite
            .catch(noop)
            .then(() => this.storage.setItem(key, value));
          // redux-persist swallows a failed write, so `flushProfile` reads the outcome from `lastProfileWrite`.
          return this.lastProfileWrite.catch(noop);
        },
      },
    };
  }
}
