import {
  formatDate,
  getDistanceUnit,
  listPlannerDates,
  RADIUS_OPTIONS,
  type Radius,
} from '@treadcast/common';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { updatePlannerSelection } from '../../stores/plannerStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { useTheme } from '../../styles/theme';
import { OptionPicker } from './OptionPicker';

interface PlannerPickersProps {
  today: string;
  date: string;
  radius: Radius;
}

export function PlannerPickers({ today, date, radius }: PlannerPickersProps) {
  const { tw } = useTheme();
  const units = useSettingsStore(settings => settings.units);
  const isLargeText = useIsLargeText();
  const pickerStyle = tw.style(!isLargeText && 'flex-1');
  return (
    <View style={tw.style('gap-3', !isLargeText && 'flex-row')}>
      <OptionPicker
        label="Day"
        options={listPlannerDates(today).map(value => ({
          value,
          label: value === today ? 'Today' : formatDate(value),
        }))}
        value={date}
        onChange={value => updatePlannerSelection({ date: value })}
        style={pickerStyle}
      />
      <OptionPicker
        label="Radius"
        options={RADIUS_OPTIONS.map(value => ({
          value,
          label: `${value} ${getDistanceUnit(units)}`,
        }))}
        value={radius}
        onChange={value => updatePlannerSelection({ radius: value })}
        style={pickerStyle}
      />
    </View>
  );
}
