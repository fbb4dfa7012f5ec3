import { useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { LaunchGate } from './src/components/LaunchGate';
import { ServicesContext } from './src/hooks/useServices';
import { AppShell } from './src/navigation/AppShell';
import type { Services } from './src/services/Services';
import { createStore } from './src/store/createStore';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <ServicesContext value={services}>
          <Provider store={store}>
            <LaunchGate>
              <AppShell />
            </LaunchGate>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
