import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { AboutSettings } from '../components/settings/AboutSettings';
import { DisplaySettings } from '../components/settings/DisplaySettings';
import { NotificationSettings } from '../components/settings/NotificationSettings';
import { SubscriptionSettings } from '../components/settings/SubscriptionSettings';
import type { RootScreenProps } from '../navigation/types';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  return (
    <Screen title="Settings" onBack={navigation.goBack} testID="settings-screen">
      <ScrollContent>
        <DisplaySettings />
        <NotificationSettings />
        <SubscriptionSettings />
        <AboutSettings />
      </ScrollContent>
    </Screen>
  );
}
