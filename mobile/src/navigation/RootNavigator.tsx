import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { NetworkDetailScreen } from '../screens/NetworkDetailScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { RoundupScreen } from '../screens/RoundupScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { WatchSelectionScreen } from '../screens/WatchSelectionScreen';
import { WatchSummaryScreen } from '../screens/WatchSummaryScreen';
import { useTheme, type Theme } from '../styles/theme';
import { NavigationTriggers } from './NavigationTriggers';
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

export function RootNavigator({ initialUrl }: { initialUrl?: string }) {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer onReady={() => setIsReady(true)} theme={buildNavigationTheme(useTheme())}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {/* From iOS 26 the back swipe covers the whole screen by default, and would take chart pans. */}
        <Stack.Screen
          name="NetworkDetail"
          component={NetworkDetailScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        {/* A native modal would cover the toasts, which the root view draws. */}
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Roundup" component={RoundupScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="WatchSelection" component={WatchSelectionScreen} />
        <Stack.Screen name="WatchSummary" component={WatchSummaryScreen} />
      </Stack.Navigator>
      {isReady && <NavigationTriggers initialUrl={initialUrl} />}
    </NavigationContainer>
  );
}
