import {Linking} from 'react-native';
import {createSignInLinks} from 'platform/native/signInLinks';

const APP_LINK =
  'chalkmark://sign-in#server=https%3A%2F%2Fscores.example&code=ABC234&password=secret';
const HTTPS_LINK =
  'https://scores.example/app/sign-in#code=ABC234&password=secret';

test.each([APP_LINK, HTTPS_LINK])(
  'the link %s that opened the app is returned once',
  async url => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
    const {takeInitialSignInLink} = createSignInLinks();

    expect(await takeInitialSignInLink()).toBe(url);
    expect(await takeInitialSignInLink()).toBeNull();
  },
);

test.each([null, 'chalkmark://settings', 'https://scores.example/app/sign-in'])(
  '%s is not a sign-in link',
  async url => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(url);

    expect(await createSignInLinks().takeInitialSignInLink()).toBeNull();
  },
);

test('a running app receives only sign-in links', () => {
  const listener = jest.fn();
  createSignInLinks().subscribeToSignInLinks(listener);
  const [, emitUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;

  emitUrl({url: 'chalkmark://settings'});
  emitUrl({url: APP_LINK});

  expect(listener.mock.calls).toEqual([[APP_LINK]]);
});
