import axios from 'axios';
import type {ClientAdapters} from 'platform/clientAdapters';
import type {DeviceAdapters} from 'platform/deviceAdapters';
import {createAnnouncer} from './announcer';
import {downloadFile, pickFile} from './files';
import {subscribeToKeyPresses} from './keyboard';
import {guardAgainstUnload, lifecycle} from './lifecycle';
import {profileSelection} from './profileSelection';
import {reloadIfReachable} from './reload';
import {createSignInLinks} from './signInLinks';
import {createStorage, createTokenStorage} from './storage';
import {keepScreenAwake} from './wakeLock';

const DEFAULT_FONT_SIZE = 16;

export function createClientAdapters(): ClientAdapters {
  return {
    storage: createStorage('data'),
    tokenStorage: createTokenStorage(),
    profileSelection,
    lifecycle,
    http: axios.create(),
    openSocket: url => new WebSocket(url),
    defaultServerUrl: location.origin,
  };
}

export function createDeviceAdapters(): DeviceAdapters {
  return {
    pickFile,
    shareFile: downloadFile,
    copyText: text => navigator.clipboard.writeText(text),
    getLanguageTags: () => [...navigator.languages],
    setContentLanguage: languageTag => {
      document.documentElement.lang = languageTag;
    },
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    textScale:
      parseFloat(getComputedStyle(document.documentElement).fontSize) /
      DEFAULT_FONT_SIZE,
    reloadApp: reloadIfReachable,
    keepScreenAwake,
    guardAgainstUnload,
    announceMessage: createAnnouncer(),
    ...createSignInLinks(),
    subscribeToKeyPresses,
    canChangeServer: false,
    hasTabs: true,
    openAppLink: matchMedia('(pointer: coarse)').matches
      ? url => location.assign(url)
      : null,
  };
}
