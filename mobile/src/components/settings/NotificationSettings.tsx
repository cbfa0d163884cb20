import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { useTheme } from '../../styles/theme';
import { Card } from '../common/Card';
import { ALERT_OPTIONS, AlertSwitch } from '../watch/AlertSwitch';
import { PermissionNotice } from '../watch/PermissionNotice';

export function NotificationSettings() {
  const { tw } = useTheme();
  const { enabledAlerts, roundupEnabled } = useSettingsStore();
  return (
    <Card title="Notifications" style={tw`gap-1`} testID="notification-settings">
      <PermissionNotice />
      {ALERT_OPTIONS.map(({ flag, ...option }) => (
        <AlertSwitch
          key={flag}
          {...option}
          value={enabledAlerts[flag]}
          onChange={value => updateSettings({ enabledAlerts: { ...enabledAlerts, [flag]: value } })}
        />
      ))}
      <AlertSwitch
        label="Saturday roundup"
        description="Friday evenings. Treadcast stores your rough area to include nearby networks."
        requiresPro
        // It also controls whether the server stores the area.
        requiresPermission={false}
        value={roundupEnabled}
        onChange={value => updateSettings({ roundupEnabled: value })}
      />
    </Card>
  );
}
