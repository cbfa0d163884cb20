import { Switch, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
  testID?: string;
}

/** The whole row is the control, since a switch alone is under 44 points tall. */
export function SwitchRow({
  label,
  description,
  value,
  disabled,
  onChange,
  testID,
}: SwitchRowProps) {
  const { tw, colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={tw`flex-row items-center justify-between gap-4 py-1`}
      testID={testID}
    >
      <View style={tw`shrink`}>
        <AppText>{label}</AppText>
        {description !== undefined && <AppText variant="caption">{description}</AppText>}
      </View>
      <View aria-hidden style={tw`pointer-events-none`}>
        <Switch
          value={value}
          thumbColor="white"
          trackColor={{ false: colors.inactive, true: colors.accent }}
          ios_backgroundColor={colors.inactive}
        />
      </View>
    </Touchable>
  );
}
