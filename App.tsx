// The root of the app. Each entry point hands in its own services.
import './global.css';

import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from './src/components/ToastHost';
import { LaunchGate } from './src/navigation/LaunchGate';
import { ServicesContext } from './src/screens/shared/hooks/useServices';
import type { Services } from './src/services/types';
import { createAppStore } from './src/store/store';
import { PaletteScope } from './src/theme/PaletteScope';
import { useAppearance } from './src/theme/usePalette';

interface AppProps {
  services: Services;
  /** Called after the first render. */
  onReady?(): void;
}

export function App({ services, onReady }: AppProps): ReactElement {
  const [store] = useState(() => createAppStore(services));
  const appearance = useAppearance();
  useEffect(() => {
    onReady?.();
  }, [onReady]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <PaletteScope className="flex-1">
              <StatusBar barStyle={appearance === 'dark' ? 'light-content' : 'dark-content'} />
              <LaunchGate />
              <ToastHost />
            </PaletteScope>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
