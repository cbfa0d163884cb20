import { findPointAt, getFreshness, MAX_SCORE, type Reading } from '@treadcast/common';
import type { LucideIcon } from 'lucide-react-native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import { View } from 'react-native';
import type { FormatOptions } from '../../hooks/useFormatOptions';
import { useTheme } from '../../styles/theme';
import { formatFreshness } from '../../utils/formatNetwork';
import type { Timeline } from '../../utils/timeline';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { VerdictBadge } from '../network/VerdictBadge';
import { buildAnswer } from './answer/answer';
import { describeHeat } from './answer/heat';

/** Keeps "9 AM" on one line. */
function joinClockTimes(text: string): string {
  return text.replace(/ (?=[AP]M\b)/g, '\u00A0');
}

function Warning({ Icon, message }: { Icon: LucideIcon; message: string }) {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`my-1 flex-row items-center gap-3 rounded-xl bg-warning px-3 py-2`}>
      <Icon size={20} color={colors.foreground} />
      <AppText variant="caption" color="foreground" style={tw`flex-1`}>
        {joinClockTimes(message)}
      </AppText>
    </View>
  );
}

interface VerdictCardProps {
  reading: Reading;
  timeline: Timeline;
  isOffline: boolean;
  options: FormatOptions;
}

export function VerdictCard({ reading, timeline, isOffline, options }: VerdictCardProps) {
  const { tw } = useTheme();
  const { hourlyPoints, modelTime } = reading;
  const point = findPointAt(hourlyPoints, options.nowMs);
  const { headline, explanation } = buildAnswer(hourlyPoints, options);
  const heatMessage = describeHeat(timeline, options);
  const isStale = modelTime !== null && getFreshness(modelTime, options.nowMs) === 'Stale';
  return (
    <Card style={tw`gap-1 py-3`} testID="verdict-card">
      <View style={tw`mb-1 flex-row flex-wrap items-center justify-between gap-x-2`}>
        <VerdictBadge size={point ? 'large' : 'small'} verdict={point?.verdict ?? null} />
        {point && (
          <View
            accessible
            aria-label={`Score ${point.score} out of ${MAX_SCORE}`}
            style={tw`flex-row items-baseline gap-1`}
          >
            <AppText variant="strong" style={tw`text-[36px] leading-[48px]`}>
              {point.score}
            </AppText>
            <AppText variant="caption">/ {MAX_SCORE}</AppText>
          </View>
        )}
      </View>
      <AppText variant="heading" role="heading">
        {joinClockTimes(headline)}
      </AppText>
      {explanation !== '' && <AppText>{joinClockTimes(explanation)}</AppText>}
      {heatMessage !== null && <Warning Icon={ThermometerSun} message={heatMessage} />}
      {point && isStale && (
        <Warning
          Icon={ClockAlert}
          message="This comes from an old forecast. The weather may have turned out differently."
        />
      )}
      {modelTime !== null && (
        <AppText variant="caption">{formatFreshness(modelTime, { ...options, isOffline })}</AppText>
      )}
    </Card>
  );
}
