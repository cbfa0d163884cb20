import { View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface RadioGroupProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

export function RadioGroup<T>({ label, options, value, onChange }: RadioGroupProps<T>) {
  const { tw } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={tw`gap-2 py-2`}>
      <AppText color="muted">{label}</AppText>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {options.map(option => {
          const isChecked = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isChecked}
              onPress={() => onChange(option.value)}
              style={tw.style(
                'grow items-center justify-center rounded-full border px-3 py-2',
                isChecked ? 'border-accent bg-primary' : 'border-outline bg-background',
              )}
            >
              <AppText
                variant={isChecked ? 'strong' : 'body'}
                color={isChecked ? 'on-primary' : 'foreground'}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
