import { Screen } from '../components/common/Screen';
import { NetworkSplitView } from '../components/network/NetworkSplitView';
import { SettingsButton } from '../components/settings/SettingsButton';
import { WatchedList } from '../components/watch/WatchedList';

export function WatchedScreen() {
  return (
    <NetworkSplitView>
      {selection => (
        <Screen title="Watched" headerAction={<SettingsButton />} testID="watched-screen">
          <WatchedList selection={selection} />
        </Screen>
      )}
    </NetworkSplitView>
  );
}
