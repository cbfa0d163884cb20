import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { CARD_CLASSES } from './Card';
import { Touchable } from './Touchable';

interface RadioCardProps {
  label: string;
  detail: string;
  isChecked: boolean;
  onPress(): void;
}

/** One option of a `radiogroup`. */
export function RadioCard({ label, detail, isChecked, onPress }: RadioCardProps) {
  const { tw, colors } = useTheme();
  const Icon = isChecked ? CircleCheck : Circle;
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      onPress={onPress}
      style={tw.style(
        CARD_CLASSES,
        'flex-row items-center gap-3 py-2',
        isChecked && 'border-accent bg-selected',
      )}
    >
      <Icon size={24} color={isChecked ? colors.accent : colors.muted} />
      <View style={tw`flex-1`}>
        <AppText variant="strong">{label}</AppText>
        <AppText color="muted">{detail}</AppText>
      </View>
    </Touchable>
  );
}
