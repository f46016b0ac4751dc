import type {SignInResponse} from '@chalkmark/contract';
import {compact} from 'es-toolkit';
import type {ServiceContext} from './serviceContext';

export interface StoredSession extends SignInResponse {
  profileKey: string;
  serverUrl: string;
}

/** Resolves to null if `profileKey` is unknown or signed out. */
export async function readStoredSession(
  {adapters, persistentStore}: ServiceContext,
  profileKey: string,
): Promise<StoredSession | null> {
  const profile = await persistentStore.readStoredProfile(profileKey);
  const token = await adapters.tokenStorage.getToken(profileKey);
  if (!profile?.identity || !token) {
    return null;
  }
  return {
    profileKey,
    serverUrl: profile.serverUrl,
    identity: profile.identity,
    token,
  };
}

export async function readStoredSessions(
  context: ServiceContext,
): Promise<StoredSession[]> {
  const profileKeys = await context.persistentStore.listProfileKeys();
  return compact(
    await Promise.all(
      profileKeys.map(profileKey => readStoredSession(context, profileKey)),
    ),
  );
}
