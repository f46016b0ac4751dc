// Defines crypto.getRandomValues, which uuid needs. It must be the first import.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {createClientAdapters, createDeviceAdapters} from 'platform/native';
import {App} from './App';
import appConfig from './app.json';

// Android calls this for each new activity, which may have a new initial link.
function createRootComponent() {
  const clientAdapters = createClientAdapters(appConfig.serverUrl);
  const device = createDeviceAdapters();
  return function Root() {
    return (
      <GestureHandlerRootView>
        <App clientAdapters={clientAdapters} device={device} />
      </GestureHandlerRootView>
    );
  };
}

AppRegistry.registerComponent(appConfig.name, createRootComponent);
