import { getDistanceUnit, RADIUS_OPTIONS } from '@treadcast/common';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { Card } from '../common/Card';
import { RadioGroup } from './RadioGroup';

const UNIT_OPTIONS = [
  { value: 'imperial', label: 'Imperial' },
  { value: 'metric', label: 'Metric' },
] as const;

const CLOCK_OPTIONS = [
  { value: '12h', label: '12-hour' },
  { value: '24h', label: '24-hour' },
] as const;

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function DisplaySettings() {
  const settings = useSettingsStore();
  const radiusOptions = RADIUS_OPTIONS.map(value => ({
    value,
    label: `${value} ${getDistanceUnit(settings.units)}`,
  }));
  return (
    <Card title="Display">
      <RadioGroup
        label="Units"
        options={UNIT_OPTIONS}
        value={settings.units}
        onChange={units => updateSettings({ units })}
      />
      <RadioGroup
        label="Clock"
        options={CLOCK_OPTIONS}
        value={settings.clock}
        onChange={clock => updateSettings({ clock })}
      />
      <RadioGroup
        label="Default radius"
        options={radiusOptions}
        value={settings.radius}
        onChange={radius => updateSettings({ radius })}
      />
      <RadioGroup
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={settings.appearance}
        onChange={appearance => updateSettings({ appearance })}
      />
    </Card>
  );
}
