import type { LocalTime, Network } from '@treadcast/common';
import { useOpenProRoute } from '../../hooks/useOpenProRoute';
import { updatePlannerSelection } from '../../stores/plannerStore';
import { Button } from '../common/Button';

interface PlanTimeButtonProps {
  network: Network;
  time: LocalTime;
}

export function PlanTimeButton({ network, time }: PlanTimeButtonProps) {
  const openProRoute = useOpenProRoute();

  function openPlanner() {
    updatePlannerSelection({ date: null, carriedTime: time, carriedNetwork: network });
    openProRoute({ name: 'Tabs', params: { screen: 'Planner' } });
  }

  return <Button label="Plan this time" onPress={openPlanner} />;
}
