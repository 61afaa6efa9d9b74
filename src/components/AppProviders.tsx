import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {Provider as StoreProvider} from 'jotai';
import {useState, type PropsWithChildren} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {createAppStore} from '@/atoms/services';
import {i18n} from '@/i18n';
import type {Services} from '@/services/Services';
import {ServicesContext} from '@/services/ServicesContext';

import {ToastHost} from './ToastHost';

function createQueryClient() {
  // Most queries read the device, so none waits for a network connection.
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false},
      mutations: {networkMode: 'always'},
    },
  });
}

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{services: Services}>) {
  const [store] = useState(() => createAppStore(services));
  const [queryClient] = useState(createQueryClient);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <I18nextProvider i18n={i18n}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                {/* Preloading can show the iOS keyboard during the launch. */}
                <KeyboardProvider preload={false}>
                  {children}
                  <ToastHost />
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
