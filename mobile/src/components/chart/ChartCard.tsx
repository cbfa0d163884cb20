import { useMemo, useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import type { FormatOptions } from '../../hooks/useFormatOptions';
import { useTheme } from '../../styles/theme';
import { getNearestEntry, type Timeline } from '../../utils/timeline';
import { Card } from '../common/Card';
import { SwitchRow } from '../common/SwitchRow';
import { ChartCanvas } from './ChartCanvas';
import { ChartControls } from './ChartControls';
import { ChartLegend } from './ChartLegend';
import { ChartReadout } from './ChartReadout';
import { describeHour, summarizeChart } from './chartText';
import type { ChartState } from './useChartState';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartCardProps {
  chart: ChartState;
  timeline: Timeline;
  hasExposureSplit: boolean;
  options: FormatOptions;
}

export function ChartCard({ chart, timeline, hasExposureSplit, options }: ChartCardProps) {
  const { tw } = useTheme();
  const [width, setWidth] = useState(0);
  const [isSplitEnabled, setIsSplitEnabled] = useState(false);
  const summary = useMemo(() => summarizeChart(timeline, options), [timeline, options]);
  const isShadedVisible = hasExposureSplit && isSplitEnabled;
  const entry = getNearestEntry(timeline, chart.cursorHour);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    chart.goToHour(chart.cursorHour + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <Card style={tw`overflow-hidden p-0`}>
      <ChartReadout entry={entry} isShadedVisible={isShadedVisible} options={options} />
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        aria-label={summary}
        aria-valuetext={describeHour(entry, isShadedVisible, options)}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        testID="chart"
      >
        {width > 0 && (
          <ChartCanvas
            series={chart.series}
            controller={chart.controller}
            selection={chart.selection}
            width={width}
            isShadedVisible={isShadedVisible}
          />
        )}
      </View>
      <ChartLegend series={chart.series} />
      <ChartControls chart={chart} />
      {hasExposureSplit && (
        <View style={tw`border-t border-outline px-4 py-1`}>
          <SwitchRow
            label="Exposed and shaded"
            value={isSplitEnabled}
            onChange={setIsSplitEnabled}
          />
        </View>
      )}
    </Card>
  );
}
