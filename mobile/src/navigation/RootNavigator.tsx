import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NetworkDetailScreen } from '../screens/NetworkDetailScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { RoundupScreen } from '../screens/RoundupScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { useTheme, type Theme } from '../styles/theme';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

function buildNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.foreground,
      border: colors.outline,
      notification: colors.danger,
    },
  };
}

export function RootNavigator() {
  return (
    <NavigationContainer theme={buildNavigationTheme(useTheme())}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="NetworkDetail" component={NetworkDetailScreen} />
        {/* A native modal would cover the toasts, which the root view draws. */}
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Roundup" component={RoundupScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
