import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';

export function LoadingState({ message }: { message: string }) {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`grow items-center justify-center gap-4 p-8`}>
      <ActivityIndicator size="large" color={colors.accent} />
      <AppText color="muted" style={tw`text-center`}>
        {message}
      </AppText>
    </View>
  );
}
