import { Screen } from '../components/common/Screen';
import { ProGate } from '../components/planner/ProGate';
import { Roundup } from '../components/planner/Roundup';
import type { RootScreenProps } from '../navigation/types';

export function RoundupScreen({ navigation }: RootScreenProps<'Roundup'>) {
  return (
    <Screen title="Saturday Roundup" onBack={navigation.goBack} testID="roundup-screen">
      <ProGate message="Every Friday evening, see where to ride on Saturday.">
        <Roundup />
      </ProGate>
    </Screen>
  );
}
