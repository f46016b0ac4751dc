import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from 'components/ErrorBoundary';
import {ToastProvider} from 'components/Toast';
import type {ClientAdapters} from 'platform/clientAdapters';
import type {DeviceAdapters} from 'platform/deviceAdapters';
import {DeviceContext} from 'platform/DeviceContext';
import {Scenes} from 'scenes';
import {LanguageProvider} from 'scenes/LanguageProvider';
import {ClientProvider} from 'services/ClientProvider';
import {ThemeProvider} from 'theme';

interface AppProps {
  clientAdapters: ClientAdapters;
  device: DeviceAdapters;
}

export function App({clientAdapters, device}: AppProps): ReactElement {
  return (
    <DeviceContext value={device}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <ThemeProvider textScale={device.textScale}>
          <ClientProvider adapters={clientAdapters}>
            <LanguageProvider>
              <ToastProvider>
                <ErrorBoundary>
                  <Scenes />
                </ErrorBoundary>
              </ToastProvider>
            </LanguageProvider>
          </ClientProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </DeviceContext>
  );
}
