import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { ExpoRoot } from 'expo-router';
import Head from 'expo-router/head';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayContext } from './components/shell/app-frame';
import { PreferencesProvider } from './components/shell/preferences-provider';
import { ServicesContext, type Services } from './hooks/use-services';
import { routes } from './navigation/routes';
import { queryClient } from './services/query-client';
import { persistOptions } from './services/query-storage';

void preventAutoHideAsync();

interface Props {
  services: Services;
  /** Drawn below every screen, which gives way to it. */
  overlay?: ReactNode;
}

export function App({ services, overlay }: Props) {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <OverlayContext value={overlay}>
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <PreferencesProvider>
              <Head.Provider>
                <ExpoRoot context={routes} />
              </Head.Provider>
            </PreferencesProvider>
          </PersistQueryClientProvider>
        </OverlayContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
