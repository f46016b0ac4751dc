import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {notifyManager} from '@tanstack/react-query';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {renderPhoneApp} from './renderPhoneApp';

const SERVER_URL = 'https://scores.example';
const LINK =
  'chalkmark://sign-in#server=https%3A%2F%2Fother.example&code=ACDEFH&password=JKMNP';

// By default a query notifies its component from a timer, which would fire outside `act`.
notifyManager.setScheduler(queueMicrotask);

beforeEach(async () => {
  await createAsyncStorage('data').clear();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

async function pressButton(name) {
  const button = await screen.findByRole('button', {name}, {timeout: 20_000});
  await act(async () => fireEvent.press(button));
}

async function launchAndEnterServer(address) {
  renderPhoneApp();
  await pressButton('Sign in');
  fireEvent.changeText(screen.getByLabelText('Server address'), address);
  await pressButton('Save');
}

async function openLink(url) {
  const {calls} = jest.mocked(Linking.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener({url})));
}

test.each([
  ['Scores.example/app/', SERVER_URL],
  ['http://localhost:3000', 'http://localhost:3000'],
])('the typed server address %s is saved as %s', async (address, expected) => {
  await launchAndEnterServer(address);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each(['http://scores.example', 'http://localhost.example'])(
  'the plain HTTP address %s is rejected',
  async address => {
    await launchAndEnterServer(address);
    expect(screen.getByText(/must start with https/)).toBeOnTheScreen();
  },
);

test('a link gives a new installation its server and fills the form', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(LINK);
  renderPhoneApp();
  expect(
    await screen.findByDisplayValue('ACDEFH', {}, {timeout: 20_000}),
  ).toBeOnTheScreen();
  expect(screen.getByText('https://other.example')).toBeOnTheScreen();
});

test('a link to another server applies once it is confirmed', async () => {
  await launchAndEnterServer(SERVER_URL);
  await openLink(LINK);
  await pressButton('Use this server');
  expect(screen.getByText('https://other.example')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('ACDEFH')).toBeOnTheScreen();
});

test('a link to another server changes nothing if it is cancelled', async () => {
  await launchAndEnterServer(SERVER_URL);
  await openLink(LINK);
  await pressButton('Cancel');
  expect(screen.getByText(SERVER_URL)).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('ACDEFH')).toBeNull();
});
