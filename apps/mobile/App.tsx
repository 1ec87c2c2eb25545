import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { CurrentTimeProvider } from './src/contexts/CurrentTimeContext';
import { DependenciesContext } from './src/contexts/DependenciesContext';
import { HttpClientProvider } from './src/contexts/HttpClientContext';
import { PaywallProvider } from './src/contexts/PaywallContext';
import { StateProvider } from './src/contexts/StateProvider';
import { AppThemeProvider } from './src/contexts/ThemeContext';
import { ToastProvider } from './src/contexts/ToastContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import './src/services/i18n';
import type { AppDependencies } from './src/types/dependency.types';

interface AppProps {
  dependencies: AppDependencies;
}

export function App({ dependencies }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DependenciesContext value={dependencies}>
          <StateProvider>
            <AppThemeProvider>
              <CurrentTimeProvider>
                <ToastProvider>
                  <PaywallProvider>
                    <HttpClientProvider>
                      <RootNavigator />
                    </HttpClientProvider>
                  </PaywallProvider>
                </ToastProvider>
              </CurrentTimeProvider>
            </AppThemeProvider>
          </StateProvider>
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
