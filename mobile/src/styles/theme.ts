import type { Verdict } from '@treadcast/common';
import { useColorScheme } from 'react-native';
import { create, type TailwindFn } from 'twrnc';
import { useSettingsStore } from '../stores/settingsStore';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F8F9FA',
  selected: '#E3F9F6',
  warning: '#FEF3C7',
  outline: '#DADFE4',
  foreground: '#111827',
  muted: '#565F6B',
  inactive: '#8A939E',
  primary: '#40E0D0',
  'on-primary': '#062A2A',
  accent: '#00716F',
  danger: '#B91C1C',
};
export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#101214',
  surface: '#1A1F23',
  selected: '#14332F',
  warning: '#3A2F12',
  outline: '#333A41',
  foreground: '#F9FAFB',
  muted: '#B4BBC4',
  inactive: '#6B7480',
  accent: '#40E0D0',
  danger: '#FCA5A5',
};

/** Backgrounds for white text, in both themes. */
export const VERDICT_COLORS: Record<Verdict, string> = {
  PRIME: '#0B7A5F',
  RIDEABLE: '#4D7C0F',
  TACKY_CAUTION: '#A16207',
  SOFT: '#C2410C',
  STAY_OFF: '#B91C1C',
};

export function getVerdictColor(verdict: Verdict | null): string {
  return verdict ? VERDICT_COLORS[verdict] : LIGHT_COLORS.muted;
}

/** Each is both a file name in assets/fonts, for Android, and a PostScript name, for iOS. */
export const FONT_FAMILIES = {
  heading: 'Comfortaa-Bold',
  body: 'NunitoSans-Regular',
  strong: 'NunitoSans-Bold',
};

export interface Theme {
  tw: TailwindFn;
  colors: Colors;
  isDark: boolean;
}

function createTheme(colors: Colors, isDark: boolean): Theme {
  const tw = create({ theme: { extend: { colors, fontFamily: FONT_FAMILIES } } });
  return { tw, colors, isDark };
}

const lightTheme = createTheme(LIGHT_COLORS, false);
const darkTheme = createTheme(DARK_COLORS, true);

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const appearance = useSettingsStore(settings => settings.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? darkTheme : lightTheme;
}
