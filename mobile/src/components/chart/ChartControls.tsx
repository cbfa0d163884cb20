import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { HOURS_PER_DAY } from '../../utils/timeline';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { clampHour } from './geometry/viewport';
import type { ChartState } from './useChartState';

const ZOOM_STEP = 2;

/** Everything that the gestures do, as buttons. */
export function ChartControls({ chart }: { chart: ChartState }) {
  const { tw } = useTheme();
  const { series, controller, cursorHour, goToHour } = chart;

  function getStepProps(hourCount: number) {
    const targetHour = clampHour(cursorHour + hourCount, series.range);
    return { disabled: targetHour === cursorHour, onPress: () => goToHour(targetHour) };
  }

  return (
    <View style={tw`flex-row flex-wrap justify-around border-t border-outline py-1`}>
      <View style={tw`flex-row`}>
        <IconButton Icon={ChevronsLeft} label="Previous day" {...getStepProps(-HOURS_PER_DAY)} />
        <IconButton Icon={ChevronLeft} label="Previous hour" {...getStepProps(-1)} />
        <Button variant="text" label="Now" onPress={() => goToHour(null)} style={tw`px-2`} />
        <IconButton Icon={ChevronRight} label="Next hour" {...getStepProps(1)} />
        <IconButton Icon={ChevronsRight} label="Next day" {...getStepProps(HOURS_PER_DAY)} />
      </View>
      <View style={tw`flex-row`}>
        <IconButton
          Icon={ZoomOut}
          label="Zoom out"
          onPress={() => controller.zoomAboutHour(cursorHour, 1 / ZOOM_STEP)}
        />
        <IconButton
          Icon={ZoomIn}
          label="Zoom in"
          onPress={() => controller.zoomAboutHour(cursorHour, ZOOM_STEP)}
        />
      </View>
    </View>
  );
}
