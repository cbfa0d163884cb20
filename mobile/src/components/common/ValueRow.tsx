import { View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';

interface ValueRowProps {
  label: string;
  value: string;
}

export function ValueRow({ label, value }: ValueRowProps) {
  const { tw } = useTheme();
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={tw`flex-row flex-wrap justify-between gap-x-4 border-t border-outline py-2`}
    >
      <AppText color="muted">{label}</AppText>
      <AppText variant="strong">{value}</AppText>
    </View>
  );
}
