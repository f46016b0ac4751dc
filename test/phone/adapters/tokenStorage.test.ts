import {setImmediate as flushPromises} from 'node:timers/promises';
import {tokenStorage} from 'platform/native/tokenStorage';
import {installFakeAppState} from '../fakes/appState';
import {
  credentialsByService,
  getGenericPassword,
  setGenericPassword,
} from '../fakes/keychain';

const setAppState = installFakeAppState();

beforeEach(() => {
  credentialsByService.clear();
  setAppState('active');
});

test('removing the token of one profile keeps the others', async () => {
  await tokenStorage.setToken('judge', 'judge-token');
  await tokenStorage.setToken('admin', 'admin-token');

  await tokenStorage.removeToken('judge');

  expect(await tokenStorage.getToken('judge')).toBeNull();
  expect(await tokenStorage.getToken('admin')).toBe('admin-token');
});

test('a token is never restored to another device', async () => {
  await tokenStorage.setToken('judge', 'token');

  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options.accessible).toMatch(/ThisDeviceOnly$/);
});

test('a write that the keychain does not store rejects', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStorage.setToken('judge', 'token')).rejects.toThrow(
    'did not store',
  );
});

test('a judge stays signed in when the app starts with a locked keychain', async () => {
  await tokenStorage.setToken('judge', 'token');
  setAppState('background');
  getGenericPassword.mockRejectedValueOnce(
    new Error('User interaction is not allowed.'),
  );

  const pendingToken = tokenStorage.getToken('judge');
  await flushPromises();
  setAppState('active');

  expect(await pendingToken).toBe('token');
});

test('a token that cannot be decrypted counts as signed out', async () => {
  await tokenStorage.setToken('judge', 'token');
  getGenericPassword.mockRejectedValueOnce(new Error('Decryption failed'));

  expect(await tokenStorage.getToken('judge')).toBeNull();
});
