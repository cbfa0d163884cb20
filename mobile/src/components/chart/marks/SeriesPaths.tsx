import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { useChart } from '../ChartContext';
import { buildChartFrame, type ChartFrame, type PathName } from '../geometry/frame';
import { usePathStyles } from '../usePathStyles';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface FramePathProps {
  frame: DerivedValue<ChartFrame>;
  name: PathName;
  pathStyle: PathProps;
}

/** Only `d` is animated: the native view takes it as is, while most SVG props are converted in React. */
function FramePath({ frame, name, pathStyle }: FramePathProps) {
  const animatedProps = useAnimatedProps(() => ({ d: frame.get()[name] }));
  return <AnimatedPath {...pathStyle} animatedProps={animatedProps} testID={`path-${name}`} />;
}

/** The SVG is as large as the plot at every zoom, since Android draws it into a bitmap. */
export function SeriesPaths({ isShadedVisible }: { isShadedVisible: boolean }) {
  const { series, layout, viewport } = useChart();
  const pathStyles = usePathStyles();
  const frame = useDerivedValue(() =>
    buildChartFrame(series, layout, viewport.get(), isShadedVisible),
  );
  return (
    <Svg width={layout.plotWidth} height={layout.plotBottom} testID="chart-svg">
      {(Object.keys(pathStyles) as PathName[]).map(name => (
        <FramePath key={name} frame={frame} name={name} pathStyle={pathStyles[name]} />
      ))}
    </Svg>
  );
}
