import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useSettingsStore } from '../../stores/settingsStore';
import { useTheme } from '../../styles/theme';

/** Applies the appearance setting to the status bar and the system's controls. */
export function SystemAppearance() {
  const { setColorScheme } = useServices();
  const { isDark } = useTheme();
  const appearance = useSettingsStore(settings => settings.appearance);

  useEffect(() => {
    setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [setColorScheme, appearance]);

  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}
