import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemeProvider } from './src/components/ThemeProvider';
import {
  TimePickerContext,
  type TimePickerComponent,
} from './src/components/TimePicker';
import { ServicesContext } from './src/hooks/useServices';
import { TickerContext } from './src/hooks/useTimedSelector';
import { i18n } from './src/i18n/i18n';
import { RootView } from './src/navigation/RootView';
import type { Services } from './src/services/Services';
import type { AppStore } from './src/store/createAppStore';
import { createTicker } from './src/store/createTicker';

type AppProps = {
  store: AppStore;
  services: Services;
  TimePicker: TimePickerComponent;
};

export function App({ store, services, TimePicker }: AppProps) {
  const [ticker] = useState(() => createTicker(store, services.clock));
  return (
    <Provider store={store}>
      <ServicesContext value={services}>
        <TickerContext value={ticker}>
          <TimePickerContext value={TimePicker}>
            <I18nextProvider i18n={i18n}>
              <GestureHandlerRootView>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                  <ThemeProvider>
                    <RootView />
                  </ThemeProvider>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </I18nextProvider>
          </TimePickerContext>
        </TickerContext>
      </ServicesContext>
    </Provider>
  );
}
