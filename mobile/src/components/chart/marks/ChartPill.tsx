import { View } from 'react-native';
import { useTheme } from '../../../styles/theme';
import { useChart } from '../ChartContext';
import { PILL_HEIGHT } from '../geometry/cursor';
import { ChartLabel } from './ChartLabel';

interface ChartPillProps {
  label: string;
  backgroundColor: string;
  width: number;
}

export function ChartPill({ label, backgroundColor, width }: ChartPillProps) {
  const { tw } = useTheme();
  const height = PILL_HEIGHT * useChart().layout.textScale;
  return (
    <View
      style={[tw`items-center justify-center rounded-full`, { width, height, backgroundColor }]}
    >
      <ChartLabel variant="strong" color="background">
        {label}
      </ChartLabel>
    </View>
  );
}
