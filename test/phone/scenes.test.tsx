import {clearAllMockStorages} from '@react-native-async-storage/async-storage/jest';
import {
  act,
  configure,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {ActivityIndicator, Dimensions, Linking, Modal} from 'react-native';
import {Dialog} from 'components/Dialog';
import {createTranslator} from 'i18n';
import appConfig from '../../app.json';
import {SCREEN_ROLES, SCREENS} from '../../dev/screens/catalogue';
import {resolvePath} from '../../dev/screens/resolvePath';
import {listSignInSteps} from '../../dev/screens/steps';
import {installNetworkSwitch} from './fakes/network';
import {pressControl} from './pressControl';
import {renderPhoneApp} from './renderPhoneApp';
import {startServerProcess} from './startServerProcess';

configure({asyncUtilTimeout: 30_000});
installNetworkSwitch();

const WINDOW_SIZE = {width: 360, height: 640};

const {t} = createTranslator('en');
const consoleError = jest.spyOn(console, 'error');
let server;
let sampleIds;

beforeAll(async () => {
  // A real server responds at any time, so its updates cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startServerProcess();
  sampleIds = await server.runCommand('seedSample');
  appConfig.serverUrl = server.url;
  Dimensions.set({window: {...WINDOW_SIZE, scale: 2, fontScale: 1}});
}, 240_000);

afterAll(() => server.close());

/** Does what iOS does once a modal has become invisible. */
function finishModalDismissals() {
  for (const {props} of screen
    .UNSAFE_queryAllByType(Modal)
    .filter(modal => !modal.props.visible)) {
    act(() => props.onDismiss());
  }
}

function getRenderedRoute() {
  return screen.UNSAFE_root.find(({props}) => props.route).props.route;
}

/** Jest computes no layout, and the hall screen shows a spinner until it knows its height. */
function reportContainerLayout(spinner) {
  fireEvent(spinner, 'layout', {
    nativeEvent: {layout: {x: 0, y: 0, ...WINDOW_SIZE}},
    persist: () => {},
  });
}

async function waitUntilLoaded() {
  await waitFor(() => {
    expect(
      screen.UNSAFE_queryAllByProps({role: 'main'}).length,
    ).toBeGreaterThan(0);
    const spinners = screen.UNSAFE_queryAllByType(ActivityIndicator);
    spinners.slice(0, 1).forEach(reportContainerLayout);
    expect(spinners.length).toBe(0);
  });
}

async function runSteps(steps) {
  await waitUntilLoaded();
  for (const {role, getName, text} of steps) {
    const dialog = screen.UNSAFE_queryAllByType(Dialog).at(-1);
    const scope = dialog ? within(dialog) : screen;
    if (text === undefined) {
      const [control] = await scope.findAllByRole(role, {name: getName(t)});
      await pressControl(control);
      finishModalDismissals();
    } else {
      const [input] = await scope.findAllByLabelText(getName(t));
      fireEvent.changeText(input, text);
    }
    await waitUntilLoaded();
  }
}

describe.each(SCREEN_ROLES)('%s', role => {
  beforeAll(async () => {
    clearAllMockStorages();
    if (role !== 'signedOut') {
      Linking.getInitialURL.mockResolvedValue(null);
      renderPhoneApp();
      await runSteps(listSignInSteps(role, sampleIds.code));
      await waitFor(() => expect(screen.queryAllByRole('tab').length).toBe(0));
      await waitUntilLoaded();
      screen.unmount();
    }
  });

  test.each(SCREENS.filter(candidate => candidate.role === role))(
    '$name opens from a link without a console error',
    async ({path, steps}) => {
      const linkPath = `app/${resolvePath(path, sampleIds)}`;
      Linking.getInitialURL.mockResolvedValue(`chalkmark://${linkPath}`);

      renderPhoneApp();
      await runSteps(steps);

      expect(getRenderedRoute().path).toBe(linkPath);
      expect(screen.queryByText(t('common.retry'))).not.toBeOnTheScreen();
      expect(consoleError).not.toHaveBeenCalled();
    },
  );
});
