import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { TierComparison } from '../components/paywall/TierComparison';
import type { RootScreenProps } from '../navigation/types';

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>) {
  return (
    <Screen title="Treadcast Pro" onBack={navigation.goBack} testID="paywall-screen">
      <ScrollContent>
        <TierComparison />
      </ScrollContent>
    </Screen>
  );
}
