import { ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../styles/theme';

const BOTTOM_PADDING = 16;

/** The `contentContainerStyle` of a screen's scroll view or list: one centered, padded column. */
export function useContentStyle(): ViewStyle {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  return tw.style('w-full max-w-4xl grow gap-3 self-center px-4', {
    paddingBottom: insets.bottom + BOTTOM_PADDING,
  });
}

export function ScrollContent(scrollViewProps: ScrollViewProps) {
  return (
    <ScrollView
      contentContainerStyle={useContentStyle()}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    />
  );
}
