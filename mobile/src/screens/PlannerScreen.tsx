import { Screen } from '../components/common/Screen';
import { Planner } from '../components/planner/Planner';
import { ProGate } from '../components/planner/ProGate';
import { SettingsButton } from '../components/settings/SettingsButton';

export function PlannerScreen() {
  return (
    <Screen title="Ride Planner" headerAction={<SettingsButton />} testID="planner-screen">
      <ProGate message="Compare nearby networks over five days, each with its best hours.">
        <Planner />
      </ProGate>
    </Screen>
  );
}
