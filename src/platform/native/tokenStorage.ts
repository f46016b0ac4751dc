import {AppState} from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenStorage} from 'platform/clientAdapters';
import {subscribeToForeground} from './lifecycle';

const ACCOUNT_NAME = 'session';

function getServiceName(profileKey: string): string {
  return `app.chalkmark.token.${profileKey}`;
}

function waitForForeground(): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = subscribeToForeground(() => {
      unsubscribe();
      resolve();
    });
  });
}

async function getToken(profileKey: string): Promise<string | null> {
  try {
    const credentials = await getGenericPassword({
      service: getServiceName(profileKey),
    });
    return credentials ? credentials.password : null;
  } catch {
    if (AppState.currentState === 'active') {
      // The device is unlocked, so the entry cannot be decrypted. A new sign-in replaces it.
      return null;
    }
    // iOS may start the app in the background while the keychain is still locked.
    await waitForForeground();
    return getToken(profileKey);
  }
}

async function setToken(profileKey: string, token: string): Promise<void> {
  const result = await setGenericPassword(ACCOUNT_NAME, token, {
    service: getServiceName(profileKey),
    // Readable while the screen is locked, never restored to another device, and with no prompt.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(
      `The keychain did not store the token of profile ${profileKey}`,
    );
  }
}

async function removeToken(profileKey: string): Promise<void> {
  await resetGenericPassword({service: getServiceName(profileKey)});
}

export const tokenStorage: TokenStorage = {getToken, setToken, removeToken};
