import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { HydrationGate } from './components/app/HydrationGate';
import { SystemAppearance } from './components/app/SystemAppearance';
import { Toast } from './components/common/Toast';
import { createQueryClient } from './lib/queryClient';
import { RootNavigator } from './navigation/RootNavigator';
import { OnboardingScreen } from './screens/OnboardingScreen';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import { useSettingsStore } from './stores/settingsStore';

export function App({ services }: { services: Services }) {
  const [queryClient] = useState(createQueryClient);
  const hasCompletedOnboarding = useSettingsStore(settings => settings.hasCompletedOnboarding);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <HydrationGate>
              <SystemAppearance />
              {hasCompletedOnboarding ? <RootNavigator /> : <OnboardingScreen />}
              <Toast />
            </HydrationGate>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
