import {AppState} from 'react-native';

/** Gives the preset's AppState mock working subscriptions, and returns a function that changes the state. */
export function installFakeAppState() {
  const listeners = new Set<(state: string) => void>();
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });

  return function setAppState(state: 'active' | 'inactive' | 'background') {
    AppState.currentState = state;
    listeners.forEach(listener => listener(state));
  };
}
