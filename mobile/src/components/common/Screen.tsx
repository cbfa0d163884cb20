import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header doesn't scroll, so at full scale a long title would fill a small screen. */
export const MAX_HEADER_FONT_SCALE = 1.3;

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Shows the back button. */
  onBack?(): void;
  headerAction?: ReactNode;
  children: ReactNode;
  testID?: string;
}

/** A header above `children`. The bottom inset is left to scrolling content and the tab bar. */
export function Screen({ title, subtitle, onBack, headerAction, children, testID }: ScreenProps) {
  const { tw } = useTheme();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={tw`flex-1 bg-background`} testID={testID}>
      <View style={tw`min-h-15 flex-row items-center px-4 py-2`} testID="screen-header">
        {onBack && (
          <IconButton Icon={ChevronLeft} label="Back" onPress={onBack} style={tw`-ml-3`} />
        )}
        <View style={tw`flex-1 pr-2`}>
          <AppText variant="title" role="heading" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
              {subtitle}
            </AppText>
          )}
        </View>
        {headerAction}
      </View>
      {children}
    </SafeAreaView>
  );
}
