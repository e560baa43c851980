import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import {
  AppEnvironmentContext,
  type AppEnvironment,
} from './src/hooks/useAppEnvironment';
import { createI18n } from './src/i18n/createI18n';
import { AppNavigator } from './src/navigation/AppNavigator';
import { createStore } from './src/store/createStore';

export function App({ apiUrl, nativeServices }: AppEnvironment) {
  const [environment] = useState({
    apiUrl: apiUrl.replace(/\/$/, ''),
    nativeServices,
  });
  const [store] = useState(() =>
    createStore(environment.apiUrl, nativeServices.storage),
  );
  const [i18n] = useState(createI18n);

  return (
    <AppEnvironmentContext value={environment}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppNavigator />
          </SafeAreaProvider>
        </I18nextProvider>
      </StoreProvider>
    </AppEnvironmentContext>
  );
}
