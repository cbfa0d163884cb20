import { View, type ViewProps } from 'react-native';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';

export const CARD_CLASSES = 'rounded-2xl border border-outline bg-surface p-4';

interface CardProps extends ViewProps {
  title?: string;
}

export function Card({ title, style, children, ...viewProps }: CardProps) {
  const { tw } = useTheme();
  return (
    <View style={[tw.style(CARD_CLASSES), style]} {...viewProps}>
      {title !== undefined && (
        <AppText variant="heading" role="heading" style={tw`mb-2`}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}
