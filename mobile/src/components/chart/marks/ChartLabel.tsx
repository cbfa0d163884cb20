import type { ComponentProps } from 'react';
import { AppText } from '../../common/AppText';
import { useChart } from '../ChartContext';
import { LABEL_HEIGHT } from '../geometry/layout';

const FONT_SIZE = 11;

/** One line of text that is scaled by the layout, which reserves the room for it. */
export function ChartLabel({ style, ...textProps }: ComponentProps<typeof AppText>) {
  const { textScale } = useChart().layout;
  return (
    <AppText
      variant="caption"
      allowFontScaling={false}
      numberOfLines={1}
      style={[{ fontSize: FONT_SIZE * textScale, lineHeight: LABEL_HEIGHT * textScale }, style]}
      {...textProps}
    />
  );
}
