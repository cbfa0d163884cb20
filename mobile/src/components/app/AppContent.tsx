import { RootNavigator } from '../../navigation/RootNavigator';
import { OnboardingScreen } from '../../screens/OnboardingScreen';
import { useServices } from '../../services/ServicesContext';
import { useSettingsStore } from '../../stores/settingsStore';
import { ForegroundSync } from './ForegroundSync';
import { MissingApiUrl } from './MissingApiUrl';

export function AppContent({ initialUrl }: { initialUrl?: string }) {
  const { apiUrl } = useServices();
  const hasCompletedOnboarding = useSettingsStore(settings => settings.hasCompletedOnboarding);
  if (apiUrl === null) {
    return <MissingApiUrl />;
  }
  if (!hasCompletedOnboarding) {
    return <OnboardingScreen />;
  }
  return (
    <>
      <ForegroundSync />
      <RootNavigator initialUrl={initialUrl} />
    </>
  );
}
