import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTier } from '../hooks/useTier';
import { NearbyScreen } from '../screens/NearbyScreen';
import { PlannerScreen } from '../screens/PlannerScreen';
import { WatchedScreen } from '../screens/WatchedScreen';
import { useTheme } from '../styles/theme';
import type { TabParamList } from './types';

/** The default of 49 points fits only a 10-point label. */
const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

function createIconRenderer(Icon: LucideIcon) {
  return ({ color, size }: { color: string; size: number }) => <Icon color={color} size={size} />;
}

export function TabNavigator() {
  const { tw, colors } = useTheme();
  const tier = useTier();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarLabelStyle: tw`font-strong text-[12px]`,
        // The bar's height is fixed, as in the system's own apps.
        tabBarAllowFontScaling: false,
      }}
    >
      <Tab.Screen
        name="Nearby"
        component={NearbyScreen}
        options={{ tabBarIcon: createIconRenderer(MapPin) }}
      />
      <Tab.Screen
        name="Watched"
        component={WatchedScreen}
        options={{ tabBarIcon: createIconRenderer(Bell) }}
      />
      <Tab.Screen
        name="Planner"
        component={PlannerScreen}
        options={{ tabBarIcon: createIconRenderer(CalendarDays) }}
        listeners={({ navigation }) => ({
          tabPress(event) {
            if (tier === 'free') {
              event.preventDefault();
              navigation.getParent()?.navigate('Paywall', {
                nextRoute: { name: 'Tabs', params: { screen: 'Planner' } },
              });
            }
          },
        })}
      />
    </Tab.Navigator>
  );
}
