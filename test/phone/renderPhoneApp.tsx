import {render} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [, createRootComponent] = registerComponent.mock.lastCall;

/** Renders the component that index.js registers, as a launch of the app does. */
export function renderPhoneApp() {
  const Root = createRootComponent();
  // A phone throws on a string outside <Text>. The test renderer does so only on request.
  return render(<Root />, {unstable_validateStringsRenderedWithinText: true});
}
