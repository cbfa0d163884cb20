import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import type { PathName } from './geometry/frame';
import type { ChartSeries } from './geometry/series';
import { usePathStyles } from './usePathStyles';

const LINE_SAMPLE = 'M3 6h16.5';
const AREA_SAMPLE = 'M4 0h14v12H4Z';
const SAMPLE_PATHS: Partial<Record<PathName, string>> = {
  night: AREA_SAMPLE,
  gap: AREA_SAMPLE,
  rain: 'M5 12V6h3v6ZM10 12V0h3v12ZM15 12V8h3v4Z',
  snow: 'M7 10V6M11 10V2M15 10V6',
};

export function LegendItem({ name, label }: { name: PathName; label: string }) {
  const { tw } = useTheme();
  const pathStyles = usePathStyles();
  return (
    <View style={tw`max-w-full flex-row items-center gap-1`}>
      <Svg width={22} height={12}>
        <Path d={SAMPLE_PATHS[name] ?? LINE_SAMPLE} {...pathStyles[name]} />
      </Svg>
      <AppText variant="caption" style={tw`shrink text-[13px]`}>
        {label}
      </AppText>
    </View>
  );
}

/** Names the marks that `series` has. */
export const ChartLegend = memo(function ChartLegendContent({ series }: { series: ChartSeries }) {
  const { tw } = useTheme();
  const { snowCover, frozen, thawing, gap } = series.spans;
  return (
    <View
      aria-hidden
      style={tw`flex-row flex-wrap justify-center gap-x-2 px-2 pb-2 pt-1`}
      testID="chart-legend"
    >
      <LegendItem name="scorePast" label="Past" />
      <LegendItem name="scoreForecast" label="Forecast" />
      <LegendItem name="night" label="Night" />
      <LegendItem name="rain" label="Rain" />
      {series.snowMm.some(amount => amount > 0) && <LegendItem name="snow" label="Snowfall" />}
      {snowCover.length > 0 && <LegendItem name="snowCover" label="Snow cover" />}
      {frozen.length > 0 && <LegendItem name="frozen" label="Frozen" />}
      {thawing.length > 0 && <LegendItem name="thawing" label="Thawing" />}
      {gap.length > 0 && <LegendItem name="gap" label="No estimate" />}
    </View>
  );
});
