import NetInfo from '@react-native-community/netinfo';
import {createLifecycle} from 'platform/native/lifecycle';
import {installFakeAppState} from '../fakes/appState';

const OFFLINE = {type: 'none', isConnected: false};
const CELLULAR = {type: 'cellular', isConnected: true};
const HALL_WIFI = {type: 'wifi', isConnected: true, isInternetReachable: false};

const setAppState = installFakeAppState();
const listener = jest.fn();
let unsubscribe;

function emitNetworkStates(...states) {
  const [netInfoListener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  states.forEach(state => netInfoListener(state));
}

beforeEach(() => {
  unsubscribe = createLifecycle().subscribeToResume(listener);
});

afterEach(() => unsubscribe());

test('a hall network without internet access triggers a retry', () => {
  emitNetworkStates(OFFLINE, HALL_WIFI);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a switch from Wi-Fi to mobile data triggers a retry', () => {
  emitNetworkStates(HALL_WIFI, CELLULAR);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('an unchanged or lost network triggers no retry', () => {
  emitNetworkStates(HALL_WIFI, HALL_WIFI, OFFLINE);

  expect(listener).not.toHaveBeenCalled();
});

test('returning to the foreground triggers a retry', () => {
  setAppState('background');
  setAppState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('an unsubscribed listener is not called', () => {
  unsubscribe();
  setAppState('active');

  expect(listener).not.toHaveBeenCalled();
});

test('the reachability probe is disabled', () => {
  const [config] = jest.mocked(NetInfo.configure).mock.lastCall;

  expect(config.reachabilityShouldRun()).toBe(false);
});
