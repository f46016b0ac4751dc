import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {Lifecycle, Unsubscribe} from 'platform/clientAdapters';

export function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}

/** Ignores NetInfo's initial event and its events for a change in signal strength. */
function subscribeToNewNetwork(listener: () => void): Unsubscribe {
  let previousNetwork: string | undefined;
  return NetInfo.addEventListener(({isConnected, type}) => {
    const network = isConnected ? type : 'none';
    const hasChanged =
      previousNetwork !== undefined && previousNetwork !== network;
    previousNetwork = network;
    if (isConnected && hasChanged) {
      listener();
    }
  });
}

export function createLifecycle(): Lifecycle {
  // The default probe contacts a third party, and a hall network needs no internet access.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    isInForeground: () => AppState.currentState !== 'background',
    subscribeToResume(listener) {
      const unsubscribeFromForeground = subscribeToForeground(listener);
      const unsubscribeFromNetwork = subscribeToNewNetwork(listener);
      return () => {
        unsubscribeFromForeground();
        unsubscribeFromNetwork();
      };
    },
  };
}
