import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { NearbyScreen } from '../screens/NearbyScreen';
import { useTheme } from '../styles/theme';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function createIconRenderer(Icon: LucideIcon) {
  return ({ color, size }: { color: string; size: number }) => <Icon color={color} size={size} />;
}

export function TabNavigator() {
  const { tw, colors } = useTheme();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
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
    </Tab.Navigator>
  );
}
