import {clearAllMockStorages} from '@react-native-async-storage/async-storage/jest';
import {activateKeepAwake} from '@sayem314/react-native-keep-awake';
import {
  configure,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {AccessibilityInfo, Dimensions} from 'react-native';
import * as judging from 'scenes/shared/judging/JudgingProvider';
import appConfig from '../../app.json';
import {installNetworkSwitch} from './fakes/network';
import {pressControl} from './pressControl';
import {renderPhoneApp} from './renderPhoneApp';
import {startServerProcess} from './startServerProcess';

configure({asyncUtilTimeout: 20_000});
const network = installNetworkSwitch();
let server;

beforeAll(async () => {
  server = await startServerProcess();
  appConfig.serverUrl = server.url;
  Dimensions.set({window: {width: 360, height: 640, scale: 2, fontScale: 1}});
});

afterAll(() => server.close());

beforeEach(async () => {
  clearAllMockStorages();
  network.isOnline = true;
  await server.runCommand('createCompetition');
  const {code, password} = await server.runCommand('createPass', {
    fields: ['E2'],
  });
  renderPhoneApp();
  fireEvent.changeText(await screen.findByLabelText('Competition code'), code);
  fireEvent.changeText(screen.getByLabelText('Access password'), password);
  await pressButton('Sign in');
  await screen.findByLabelText('Connected');
  await screen.findByText('Ada Albrecht');
});

async function pressButton(name) {
  await pressControl(await screen.findByRole('button', {name}));
}

async function sendFirstMark() {
  for (const name of ['Mark no. 1', '1', '2', '5', 'Send', 'Confirm']) {
    await pressButton(name);
  }
}

async function expectServerValue(expectedValue) {
  const routine = await waitFor(() => server.runCommand('fetchRoutine', 0));
  expect(routine.fields.E2).toMatchObject({
    state: 'sent',
    value: expectedValue,
  });
}

test('a judge signs in and sends a mark', async () => {
  await sendFirstMark();

  await screen.findByText('No. 1: Sent');
  await expectServerValue(1250);
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Sent: E2 1.25 for number 1', {queue: true});
});

test('the console keeps the screen awake', () => {
  expect(activateKeepAwake).toHaveBeenCalled();
});

test('on a hardware keyboard, Enter sends and then confirms', async () => {
  await pressButton('Mark no. 1');
  const input = await screen.findByLabelText(/^E2 · Deduction/);
  fireEvent.changeText(input, '0,8');
  fireEvent(input, 'submitEditing');
  fireEvent(input, 'submitEditing');

  await screen.findByText('No. 1: Sent');
  await expectServerValue(800);
});

test('killed and relaunched offline, the app shows the start order and takes marks', async () => {
  screen.unmount();
  network.isOnline = false;
  renderPhoneApp();
  await screen.findByText('Ada Albrecht');
  await sendFirstMark();
  await screen.findByText('No. 1: Queued');

  screen.unmount();
  network.isOnline = true;
  renderPhoneApp();
  await screen.findByText('Sent');
  await expectServerValue(1250);
});

test('a key press renders neither the scene nor the console behind it', async () => {
  // The header of each scene calls this hook whenever its scene renders.
  const headerHook = jest.spyOn(judging, 'useUnlockRequests');
  await pressButton('Mark no. 1');
  await pressButton('Delete last digit');
  expect(headerHook).toHaveBeenCalled();
  headerHook.mockClear();

  await pressButton('1');
  await pressButton('2');

  expect(screen.getByTestId('mark-display')).toHaveTextContent(/^1\.2/);
  expect(headerHook).not.toHaveBeenCalled();
});
