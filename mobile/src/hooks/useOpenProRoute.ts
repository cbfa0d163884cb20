import { CommonActions, useNavigation } from '@react-navigation/native';
import type { RootRoute } from '../navigation/types';
import { useTier } from './useTier';

/** On the free tier, the Paywall opens instead, and continues to `route` after a purchase. */
export function useOpenProRoute(): (route: RootRoute) => void {
  const navigation = useNavigation();
  const tier = useTier();
  return route => {
    if (tier === 'pro') {
      navigation.dispatch(CommonActions.navigate(route.name, route.params, { pop: true }));
    } else {
      navigation.navigate('Paywall', { nextRoute: route });
    }
  };
}
