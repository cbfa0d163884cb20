import { View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface ActionNoticeProps {
  message: string;
  actionLabel: string;
  onAction(): void;
}

export function ActionNotice({ message, actionLabel, onAction }: ActionNoticeProps) {
  const { tw } = useTheme();
  return (
    <View style={tw`items-start rounded-2xl bg-warning px-4 pt-3`}>
      <AppText>{message}</AppText>
      <Button variant="text" label={actionLabel} onPress={onAction} style={tw`max-w-full`} />
    </View>
  );
}
