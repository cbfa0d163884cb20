import { StackActions, useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppText } from '../components/common/AppText';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { PurchaseOptions } from '../components/paywall/PurchaseOptions';
import { TierComparison } from '../components/paywall/TierComparison';
import { useAddWatch } from '../hooks/useAddWatch';
import { useTier } from '../hooks/useTier';
import type { PurchaseStatus } from '../lib/purchases';
import type { RootScreenProps } from '../navigation/types';
import { useEntitlementStore } from '../stores/entitlementStore';

const FAILURE_STATUSES: PurchaseStatus[] = ['failure', 'unavailable', 'invalid', 'unconfirmed'];

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>) {
  const { networkToWatch, nextRoute } = route.params ?? {};
  const addWatch = useAddWatch();
  const isFocused = useIsFocused();
  const { entitlement } = useEntitlementStore();
  const [initialEntitlement] = useState(entitlement);
  // Besides a purchase and a restore, a check that finds a renewal can confirm Pro.
  const isProConfirmed = useTier() === 'pro' && entitlement !== initialEntitlement;

  const completeBlockedAction = useEffectEvent(() => {
    if (networkToWatch) {
      addWatch(networkToWatch);
    }
    if (nextRoute) {
      // `popTo` replaces this screen if the route is not in the stack.
      navigation.dispatch(StackActions.popTo(nextRoute.name, nextRoute.params));
    } else {
      navigation.goBack();
    }
  });

  useEffect(() => {
    if (isProConfirmed && isFocused) {
      completeBlockedAction();
    }
  }, [isProConfirmed, isFocused]);

  function handleResult(status: PurchaseStatus) {
    if (FAILURE_STATUSES.includes(status) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen title="Treadcast Pro" onBack={navigation.goBack} testID="paywall-screen">
      <ScrollContent>
        <AppText>
          {networkToWatch
            ? `The free plan watches one network. Go Pro to add ${networkToWatch.name}.`
            : 'See further ahead, plan the weekend, and watch every trail you ride.'}
        </AppText>
        <TierComparison />
        <PurchaseOptions onResult={handleResult} />
      </ScrollContent>
    </Screen>
  );
}
