import { formatPrecipitation, formatTemperature } from '@treadcast/common';
import { View } from 'react-native';
import { useSettingsStore } from '../../../stores/settingsStore';
import { useChartColors } from '../../../styles/chartColors';
import { useTheme } from '../../../styles/theme';
import { useChart } from '../ChartContext';
import { FREEZING_TEMP_C, getPanelY, LABEL_HEIGHT, listTemperatureTicks } from '../geometry/layout';
import { ChartLabel } from './ChartLabel';

interface ScaleLineProps {
  y: number;
  label: string;
  labelColor: string;
  lineColor?: string;
}

function ScaleLine({ y, label, labelColor, lineColor }: ScaleLineProps) {
  const { tw, colors } = useTheme();
  const { gutterWidth, textScale } = useChart().layout;
  const top = y - (LABEL_HEIGHT * textScale) / 2;
  return (
    <View style={[tw`absolute inset-x-0 flex-row items-center`, { top }]}>
      <ChartLabel style={[tw`pl-2`, { width: gutterWidth, color: labelColor }]}>{label}</ChartLabel>
      <View style={[tw`h-px flex-1`, { backgroundColor: lineColor ?? colors.outline }]} />
    </View>
  );
}

/** The labelled lines of the ground, precipitation and temperature panels. */
export function WeatherScales() {
  const { muted } = useTheme().colors;
  const colors = useChartColors();
  const units = useSettingsStore(settings => settings.units);
  const { layout } = useChart();
  const { surfaceY, precipitation, temperature } = layout;
  return (
    <>
      {surfaceY !== null && <ScaleLine y={surfaceY} label="Ground" labelColor={muted} />}
      <ScaleLine
        y={precipitation.top}
        label={`${formatPrecipitation(precipitation.maxValue, units)}/h`}
        labelColor={colors.rain}
      />
      <ScaleLine y={precipitation.bottom} label="No rain" labelColor={colors.rain} />
      {listTemperatureTicks(layout).map(tempC => (
        <ScaleLine
          key={tempC}
          y={getPanelY(temperature, tempC)}
          label={formatTemperature(tempC, units)}
          labelColor={colors.temperature}
          lineColor={tempC === FREEZING_TEMP_C ? colors.frozen : 'transparent'}
        />
      ))}
    </>
  );
}
