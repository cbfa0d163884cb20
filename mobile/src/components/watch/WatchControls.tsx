import type { WatchSummary } from '@treadcast/common';
import { View } from 'react-native';
import { useSettingsStore } from '../../stores/settingsStore';
import { queueWatchEdit } from '../../stores/watchStore';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ALERT_OPTIONS, AlertSwitch } from './AlertSwitch';

/** The alert toggles of an active watch, or the button that makes a muted one active. */
export function WatchControls({ watch }: { watch: WatchSummary }) {
  const { tw } = useTheme();
  const enabledAlerts = useSettingsStore(settings => settings.enabledAlerts);

  if (watch.muted) {
    return (
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-4`}>
        <AppText color="muted">Muted</AppText>
        <Button
          variant="text"
          label="Make active"
          accessibilityHint={`Sends alerts for ${watch.network.name} only`}
          onPress={() => queueWatchEdit({ type: 'select', watch })}
        />
      </View>
    );
  }
  return ALERT_OPTIONS.map(({ flag, label, requiresPro }) => (
    <AlertSwitch
      key={flag}
      label={label}
      description={enabledAlerts[flag] ? undefined : 'Turned off for all networks in Settings'}
      requiresPro={requiresPro}
      value={watch[flag]}
      onChange={value => queueWatchEdit({ type: 'save', watch: { ...watch, [flag]: value } })}
    />
  ));
}
