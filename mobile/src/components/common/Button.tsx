import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { classes: 'bg-primary px-6 py-3', color: 'on-primary', textVariant: 'heading' },
  outline: { classes: 'border border-outline px-4 py-2', color: 'accent', textVariant: 'strong' },
  text: { classes: 'py-2', color: 'accent', textVariant: 'strong' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  Icon?: LucideIcon;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  Icon,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const { tw, colors } = useTheme();
  const { classes, color, textVariant } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[tw`flex-row items-center justify-center gap-2 rounded-full ${classes}`, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {Icon && !isLoading && <Icon size={18} color={colors[color]} />}
      <AppText variant={textVariant} color={color} style={tw`shrink text-center`}>
        {label}
      </AppText>
    </Touchable>
  );
}
