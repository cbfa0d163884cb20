import { StatusBar } from 'react-native';
import { useTheme } from '../../styles/theme';

/** Keeps the status bar legible on the app's theme, which can differ from the system's. */
export function SystemAppearance() {
  const { isDark } = useTheme();
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}
