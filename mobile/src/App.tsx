import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppContent } from './components/app/AppContent';
import { HydrationGate } from './components/app/HydrationGate';
import { SystemAppearance } from './components/app/SystemAppearance';
import { Toast } from './components/common/Toast';
import { createQueryClient } from './lib/queryClient';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';

export interface AppProps {
  services: Services;
  /** The link that opened the window on iOS, where `Linking.getInitialURL` doesn't have it. */
  initialUrl?: string;
}

export function App({ services, initialUrl }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <HydrationGate>
              <SystemAppearance />
              <AppContent initialUrl={initialUrl} />
              <Toast />
            </HydrationGate>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
