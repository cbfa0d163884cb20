import type { LucideIcon } from 'lucide-react-native';
import { useTheme } from '../../styles/theme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  Icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  hasOutline?: boolean;
}

export function IconButton({ Icon, label, hasOutline, style, ...touchableProps }: IconButtonProps) {
  const { tw, colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[
        tw.style('items-center justify-center rounded-full', hasOutline && 'border border-outline'),
        style,
      ]}
      {...touchableProps}
    >
      <Icon size={22} color={colors.accent} />
    </Touchable>
  );
}
