import { Text, type TextProps } from 'react-native';
import { useTheme, type ColorName } from '../../styles/theme';

export const MAX_FONT_SCALE = 2;

const VARIANT_CLASSES = {
  title: 'font-heading text-[20px] leading-[28px]',
  heading: 'font-heading text-[17px] leading-[24px]',
  body: 'font-body text-[16px] leading-[22px]',
  strong: 'font-strong text-[16px] leading-[22px]',
  caption: 'font-body text-[14px] leading-[19px]',
};

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = variant === 'caption' ? 'muted' : 'foreground',
  style,
  ...textProps
}: AppTextProps) {
  const { tw, colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[tw.style(VARIANT_CLASSES[variant]), { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
