import type {
  AdminCredentials,
  Identity,
  PassCredentials,
  SignInResponse,
} from '@chalkmark/contract';
import {noop} from 'es-toolkit';
import {throwStorageError} from 'data/redux/PersistentStore';
import {clearIdentity, setIdentity, syncClock} from 'data/redux/profileSlice';
import {endSession, startSession} from 'data/redux/sessionSlice';
import {getProfileKey} from 'data/redux/storedProfile';
import type {Unsubscribe} from 'platform/clientAdapters';
import {AppError, type AppErrorCode} from 'repositories/AppError';
import type {Endpoint} from 'repositories/sendRequest';
import {CompetitionSync} from './CompetitionSync';
import {clearOfflineCaches} from './OfflineCache';
import {requireProfileLock} from './profileLock';
import type {ServiceContext, SessionHandle} from './serviceContext';
import {startSessionServices} from './startSessionServices';
import {
  readStoredSession,
  readStoredSessions,
  type StoredSession,
} from './storedSessions';

interface ActiveSession extends SessionHandle {
  releaseLock: Unsubscribe;
  stopServices: Unsubscribe;
}

/** Signs in and out, and owns the services that run for a sign-in. */
export class SessionService {
  private readonly context: ServiceContext;
  private active: ActiveSession | null = null;
  private adminSubscription: {
    sync: CompetitionSync;
    subscriberCount: number;
  } | null = null;
  private lastTransition: Promise<void> = Promise.resolve();

  constructor(context: ServiceContext) {
    this.context = context;
  }

  getEndpoint(): Endpoint {
    const {adapters, store} = this.context;
    return (
      this.active ?? {
        serverUrl:
          store.getState().preferences.serverUrl ??
          adapters.defaultServerUrl ??
          '',
        token: null,
      }
    );
  }

  /** Resumes the stored sign-in, with no network. Call it once at launch. */
  restore(): Promise<void> {
    const {adapters, persistentStore, store} = this.context;
    return this.runTransition(async () => {
      await persistentStore.waitForRehydration('preferences');
      const profileKey = await adapters.profileSelection.getActiveKey();
      const stored =
        profileKey && (await readStoredSession(this.context, profileKey));
      if (stored) {
        await this.openSession(stored.serverUrl, stored);
      } else {
        store.dispatch(endSession(null));
      }
    }).catch((error: unknown) => {
      store.dispatch(
        endSession(error instanceof AppError ? error.code : 'STORAGE_FAILED'),
      );
    });
  }

  signInAdmin(credentials: AdminCredentials): Promise<void> {
    return this.signIn(() =>
      this.context.repositories.auth.signInAdmin({body: credentials}),
    );
  }

  /** Rejects with PASS_IN_USE if the pass is on another device. Ask the user, then repeat with `shouldReplaceDevice`. */
  signInPass(
    credentials: PassCredentials & {shouldReplaceDevice?: boolean},
  ): Promise<void> {
    const {repositories, store} = this.context;
    return this.signIn(() =>
      repositories.auth.signInPass({
        body: {...credentials, deviceId: store.getState().preferences.deviceId},
      }),
    );
  }

  /** Works offline. Queued marks stay on the device. */
  signOut(): Promise<void> {
    this.context.repositories.auth.signOut().catch(noop);
    return this.runTransition(() => this.closeSession(null));
  }

  /** Returns this tab to the sign-in form. The sign-in stays stored and valid, because another tab may be using it. */
  detachSession(): Promise<void> {
    return this.runTransition(async () => {
      const {adapters, persistentStore} = this.context;
      const session = this.deactivateSession(null);
      await persistentStore.flushProfile().catch(noop);
      persistentStore.closeProfile();
      await adapters.profileSelection.setActiveKey(null).catch(noop);
      session?.releaseLock();
    });
  }

  /** Lists the sign-ins that other tabs hold, or that were detached. */
  async listStoredSessions(): Promise<StoredSession[]> {
    await this.lastTransition.catch(noop);
    return readStoredSessions(this.context);
  }

  /** Continues a sign-in from `listStoredSessions`, with no network. */
  resumeSession(profileKey: string): Promise<void> {
    return this.signIn(async () => {
      const stored = await readStoredSession(this.context, profileKey);
      if (!stored) {
        throw new AppError({
          code: 'SESSION_ENDED',
          message: 'profileKey has no stored session',
        });
      }
      return stored;
    });
  }

  /** Signs out with `cause` if `token` is still the current one. */
  expireToken(token: string, cause: AppErrorCode): Promise<void> {
    return this.runTransition(async () => {
      if (this.active?.token === token) {
        await this.closeSession(cause);
      }
    });
  }

  /** Keeps an administrator's competition live until the returned function is called. A pass is always subscribed to its own. */
  subscribeToCompetition(competitionId: string): Unsubscribe {
    if (
      !this.active ||
      this.context.store.getState().profile.identity?.role !== 'admin'
    ) {
      return noop;
    }
    if (this.adminSubscription?.sync.competitionId !== competitionId) {
      this.stopAdminSubscription();
      this.adminSubscription = {
        sync: new CompetitionSync(this.context, this.active, competitionId),
        subscriberCount: 0,
      };
    }
    const subscription = this.adminSubscription;
    subscription.subscriberCount++;
    return () => {
      if (
        --subscription.subscriberCount === 0 &&
        subscription === this.adminSubscription
      ) {
        this.stopAdminSubscription();
      }
    };
  }

  /** Stops all background work and keeps the stored sign-in, as closing the app does. */
  stop(): void {
    this.stopServices()?.releaseLock();
    this.context.queryClient.clear();
  }

  private stopServices(): ActiveSession | null {
    const session = this.active;
    if (session) {
      this.active = null;
      this.stopAdminSubscription();
      session.stopServices();
      this.context.queryClient.clear();
    }
    return session;
  }

  private stopAdminSubscription(): void {
    this.adminSubscription?.sync.stop();
    this.adminSubscription = null;
  }

  /** Runs transitions one at a time, so that two profiles are never open together. */
  private runTransition(transition: () => Promise<void>): Promise<void> {
    this.lastTransition = this.lastTransition.catch(noop).then(transition);
    return this.lastTransition;
  }

  private async signIn(
    requestSession: () => Promise<SignInResponse>,
  ): Promise<void> {
    const {serverUrl} = this.getEndpoint();
    const {profileSelection, tokenStorage} = this.context.adapters;
    const response = await requestSession();
    await this.runTransition(async () => {
      await this.closeSession(null);
      await this.openSession(serverUrl, response, async profileKey => {
        await tokenStorage
          .setToken(profileKey, response.token)
          .catch(throwStorageError);
        await profileSelection
          .setActiveKey(profileKey)
          .catch(throwStorageError);
      });
    });
  }

  private async openSession(
    serverUrl: string,
    {token, identity, localTime}: SignInResponse,
    storeToken?: (profileKey: string) => Promise<void>,
  ): Promise<void> {
    const {adapters, persistentStore, store} = this.context;
    const profileKey = getProfileKey(serverUrl, identity.id);
    const releaseLock = canSendMarks(identity)
      ? await requireProfileLock(adapters, profileKey)
      : noop;
    try {
      await storeToken?.(profileKey);
      await persistentStore.openProfile(profileKey);
    } catch (error) {
      releaseLock();
      throw error;
    }
    store.dispatch(setIdentity({serverUrl, identity}));
    if (localTime) {
      store.dispatch(syncClock(localTime));
    }
    // Without this wait, a reload right after the sign-in would find no stored identity.
    await persistentStore.flushProfile().catch(noop);
    const session: ActiveSession = {
      profileKey,
      serverUrl,
      token,
      releaseLock,
      stopServices: noop,
      expire: cause => this.expireToken(token, cause),
    };
    this.active = session;
    session.stopServices = await startSessionServices(
      this.context,
      session,
      identity,
    );
    store.dispatch(startSession());
  }

  /** Stops the services and shows the sign-in scene. The caller releases the returned session's lock. */
  private deactivateSession(cause: AppErrorCode | null): ActiveSession | null {
    const session = this.stopServices();
    this.context.store.dispatch(endSession(cause));
    return session;
  }

  /** Removes the token and every name from the device. A profile with queued marks is kept without its identity. */
  private async closeSession(cause: AppErrorCode | null): Promise<void> {
    const {adapters, persistentStore, store} = this.context;
    const session = this.deactivateSession(cause);
    if (!session) {
      return;
    }
    const {profileKey} = session;
    store.dispatch(clearIdentity());
    // A storage failure must not keep the user signed in, and leaves the last stored queue intact.
    await persistentStore.flushProfile().catch(noop);
    const hasMarks = store.getState().profile.marks.length > 0;
    persistentStore.closeProfile();
    await Promise.allSettled([
      adapters.tokenStorage.removeToken(profileKey),
      clearOfflineCaches(adapters.storage, profileKey),
      hasMarks || persistentStore.removeProfile(profileKey),
    ]);
    session.releaseLock();
  }
}

function canSendMarks(identity: Identity): boolean {
  return identity.role === 'judge' || identity.role === 'panelHead';
}
