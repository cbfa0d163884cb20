import { formatDayTime, formatTemperature, formatWindSpeed } from '@treadcast/common';
import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';
import { View } from 'react-native';
import type { FormatOptions } from '../../hooks/useFormatOptions';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useChartColors } from '../../styles/chartColors';
import { useTheme } from '../../styles/theme';
import type { TimelineEntry } from '../../utils/timeline';
import { AppText } from '../common/AppText';
import { VerdictBadge } from '../network/VerdictBadge';
import { LegendItem } from './ChartLegend';
import { formatHourPrecipitation, formatHourStatus, formatScore } from './chartText';

function WeatherValue({ Icon, color, text }: { Icon: LucideIcon; color: string; text: string }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-0.5`}>
      <Icon size={14} color={color} />
      <AppText variant="caption" color="foreground">
        {text}
      </AppText>
    </View>
  );
}

interface ChartReadoutProps {
  entry: TimelineEntry;
  isShadedVisible: boolean;
  options: FormatOptions;
}

/** The values of the hour at the cursor. It is above the plot, where no finger covers it. */
export function ChartReadout({ entry, isShadedVisible, options }: ChartReadoutProps) {
  const { tw, colors } = useTheme();
  const { rain, temperature } = useChartColors();
  const isLargeText = useIsLargeText();
  const { nowMs, localNow, units, clock } = options;
  const { time, point } = entry;
  const shadedScore = point?.shadedScore ?? null;
  return (
    <View accessible style={tw`gap-1 px-4 pb-2 pt-3`} testID="chart-readout">
      <View style={tw.style('gap-1', !isLargeText && 'flex-row items-center justify-between')}>
        <View style={tw`shrink`}>
          <AppText variant="strong">{formatDayTime(time, localNow, clock)}</AppText>
          <AppText variant="caption">{formatHourStatus(entry, nowMs)}</AppText>
        </View>
        <View style={tw.style('flex-row items-center gap-2', isLargeText && 'flex-wrap')}>
          <VerdictBadge verdict={point?.verdict ?? null} />
          {point && (
            <AppText variant="strong" style={tw`text-[20px] leading-[28px]`}>
              {point.score}
            </AppText>
          )}
        </View>
      </View>
      {point ? (
        <View style={tw`flex-row flex-wrap gap-x-3`}>
          <WeatherValue Icon={Droplet} color={rain} text={formatHourPrecipitation(point, units)} />
          <WeatherValue
            Icon={Thermometer}
            color={temperature}
            text={formatTemperature(point.tempC, units)}
          />
          <WeatherValue
            Icon={Wind}
            color={colors.muted}
            text={formatWindSpeed(point.windKph, units)}
          />
        </View>
      ) : (
        <AppText variant="caption">Weather records are missing.</AppText>
      )}
      {isShadedVisible && (
        <LegendItem
          name="shadedPast"
          label={`Shaded ground: ${shadedScore === null ? 'no estimate' : formatScore(shadedScore)}`}
        />
      )}
    </View>
  );
}
