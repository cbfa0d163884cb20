import { useNavigation } from '@react-navigation/native';
import type { LocalTime, Network } from '@treadcast/common';
import { useTier } from '../../hooks/useTier';
import { updatePlannerSelection } from '../../stores/plannerStore';
import { Button } from '../common/Button';

interface PlanTimeButtonProps {
  network: Network;
  time: LocalTime;
}

export function PlanTimeButton({ network, time }: PlanTimeButtonProps) {
  const navigation = useNavigation();
  const tier = useTier();

  function openPlanner() {
    updatePlannerSelection({ date: null, carriedTime: time, carriedNetwork: network });
    if (tier === 'pro') {
      navigation.navigate('Tabs', { screen: 'Planner' }, { pop: true });
    } else {
      navigation.navigate('Paywall', {
        nextRoute: { name: 'Tabs', params: { screen: 'Planner' } },
      });
    }
  }

  return <Button label="Plan this time" onPress={openPlanner} />;
}
