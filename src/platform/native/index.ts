import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import axios from 'axios';
import {noop} from 'es-toolkit';
import {AccessibilityInfo} from 'react-native';
import {getLocales, getTimeZone} from 'react-native-localize';
import type {ClientAdapters} from 'platform/clientAdapters';
import type {DeviceAdapters} from 'platform/deviceAdapters';
import {createKeepAwake} from './keepAwake';
import {createLifecycle} from './lifecycle';
import {pickFile} from './pickFile';
import {createProfileSelection} from './profileSelection';
import {deleteSharedFiles, shareFile} from './shareFile';
import {createSignInLinks} from './signInLinks';
import {tokenStorage} from './tokenStorage';

export function createClientAdapters(
  defaultServerUrl: string | null,
): ClientAdapters {
  return {
    storage: createAsyncStorage('data'),
    tokenStorage,
    profileSelection: createProfileSelection(createAsyncStorage('selection')),
    lifecycle: createLifecycle(),
    http: axios.create(),
    openSocket: url => new WebSocket(url),
    defaultServerUrl,
  };
}

export function createDeviceAdapters(): DeviceAdapters {
  // The previous process may have ended before it deleted a shared file.
  void deleteSharedFiles();

  return {
    pickFile,
    shareFile,
    copyText: async text => Clipboard.setString(text),
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    setContentLanguage: noop,
    getTimeZone,
    keepScreenAwake: createKeepAwake(),
    guardAgainstUnload: () => noop,
    // Without `queue`, VoiceOver drops the message when a closing dialog moves the focus.
    announceMessage: message =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      }),
    ...createSignInLinks(),
    canChangeServer: true,
    hasTabs: false,
    openAppLink: null,
  };
}
