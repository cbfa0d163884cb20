import type { Conditions } from '@treadcast/common';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSettingsStore } from '../../stores/settingsStore';
import { useTheme } from '../../styles/theme';
import { describeOutlook, listUpcomingScores } from '../../utils/currentConditions';
import { formatFreshness } from '../../utils/formatNetwork';
import { AppText } from '../common/AppText';
import { Sparkline } from './Sparkline';

interface ConditionsSummaryProps {
  conditions: Conditions;
  nowMs: number;
  isOffline: boolean;
}

/** The lower half of a NetworkCard: outlook, model time and sparkline. */
export function ConditionsSummary({ conditions, nowMs, isOffline }: ConditionsSummaryProps) {
  const { tw } = useTheme();
  const clock = useSettingsStore(settings => settings.clock);
  const isLargeText = useIsLargeText();
  const outlook = describeOutlook(conditions, nowMs, clock);
  return (
    <View style={tw.style('justify-between gap-2', !isLargeText && 'flex-row items-center')}>
      <View style={tw.style(!isLargeText && 'flex-1')}>
        {outlook !== null && <AppText variant="strong">{outlook}</AppText>}
        <AppText variant="caption">
          {formatFreshness(conditions.modelTime, { nowMs, clock, isOffline })}
        </AppText>
      </View>
      <Sparkline scores={listUpcomingScores(conditions, nowMs)} />
    </View>
  );
}
