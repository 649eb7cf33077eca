import {ThemeProvider} from '@shopify/restyle';
import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {ToastHost} from '@components/Toast/ToastHost';
import {SessionService, SessionServiceContext} from '@domain/session/sessionService';
import {useConnectivityMonitor} from '@domain/session/useCases/useConnectivityMonitor';
import {useAppLifecycle} from '@hooks/useAppLifecycle';
import {i18n} from '@i18n/i18n';
import type {Device} from '@infra/device/device';
import {DeviceContext} from '@infra/device/deviceContext';
import {Router} from '@routes/Router';
import {darkTheme, lightTheme} from '@theme/theme';

interface AppProps {
  device: Device;
  /** The API's base URL, with no trailing slash. */
  apiUrl: string;
}

/** A separate component, so that a change of connection does not render the navigators again. */
function ConnectivityMonitor() {
  useConnectivityMonitor();
  return null;
}

export function App({device, apiUrl}: AppProps) {
  const [sessionService] = useState(() => new SessionService(device, apiUrl));
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  useAppLifecycle();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider theme={theme}>
          <I18nextProvider i18n={i18n}>
            <DeviceContext value={device}>
              <SessionServiceContext value={sessionService}>
                <ConnectivityMonitor />
                <Router />
                <ToastHost />
              </SessionServiceContext>
            </DeviceContext>
          </I18nextProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
