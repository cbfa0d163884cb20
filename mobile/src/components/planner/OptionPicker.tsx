import { Picker } from '@react-native-picker/picker';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';

interface OptionPickerProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
  style?: StyleProp<ViewStyle>;
}

/** A dropdown on Android, and a wheel on iOS, where `itemStyle` sets its height. */
export function OptionPicker<T extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: OptionPickerProps<T>) {
  const { tw, colors } = useTheme();
  return (
    <View
      style={[tw`overflow-hidden rounded-2xl border border-outline bg-surface px-2 pt-2`, style]}
    >
      <AppText variant="caption" style={tw`px-2`}>
        {label}
      </AppText>
      <Picker
        accessibilityLabel={label}
        mode="dropdown"
        selectedValue={String(value)}
        onValueChange={(_value, index) => onChange(options[index]!.value)}
        dropdownIconColor={colors.accent}
        style={tw`min-h-11 border-0 bg-surface px-1 font-strong text-[16px] text-foreground`}
        itemStyle={tw`h-28 font-strong text-[17px] text-foreground`}
      >
        {options.map(option => (
          <Picker.Item
            key={option.value}
            label={option.label}
            value={String(option.value)}
            style={tw`bg-surface text-foreground`}
          />
        ))}
      </Picker>
    </View>
  );
}
