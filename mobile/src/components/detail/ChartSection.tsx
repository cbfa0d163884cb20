import type { LocalTime, Network } from '@treadcast/common';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FormatOptions } from '../../hooks/useFormatOptions';
import { useTheme } from '../../styles/theme';
import { getNearestEntry, type Timeline } from '../../utils/timeline';
import { ChartCard } from '../chart/ChartCard';
import { useChartState } from '../chart/useChartState';
import { PlanTimeButton } from '../planner/PlanTimeButton';
import { BreakdownCard } from './BreakdownCard';
import { ProRangeLink } from './ProRangeLink';

interface ChartSectionProps {
  network: Network;
  timeline: Timeline;
  time?: LocalTime;
  options: FormatOptions;
  /** The card beside the breakdown. As a child, it doesn't render again during a scrub. */
  children: ReactNode;
}

/** The chart, and everything that follows its selected hour. */
export function ChartSection({ network, timeline, time, options, children }: ChartSectionProps) {
  const { tw } = useTheme();
  const chart = useChartState(timeline, options.nowMs, time);
  const entry = getNearestEntry(timeline, chart.cursorHour);
  return (
    <>
      <ChartCard
        chart={chart}
        timeline={timeline}
        hasExposureSplit={network.hasExposureSplit}
        options={options}
      />
      <ProRangeLink />
      <PlanTimeButton network={network} time={entry.time} />
      <View style={tw`flex-row flex-wrap items-start gap-3`}>
        <BreakdownCard entry={entry} options={options} />
        {children}
      </View>
    </>
  );
}
