import { convertRadiusToKm } from '@treadcast/common';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { describeCenter, useSearchCenter } from '../../lib/location';
import { useDayPlan } from '../../lib/plans';
import { updatePlannerSelection, usePlannerStore } from '../../stores/plannerStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { useTheme } from '../../styles/theme';
import { resolvePlannerDate } from '../../utils/planner';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { DeviceLocationButton } from '../nearby/DeviceLocationButton';
import { DayPlanList } from './DayPlanList';
import { PlannerPickers } from './PlannerPickers';

export function Planner() {
  const { tw } = useTheme();
  const settings = useSettingsStore();
  const selection = usePlannerStore();
  const searchCenter = useSearchCenter();
  const { carriedNetwork, carriedTime } = selection;
  const { today, date, clampNotice } = resolvePlannerDate(selection, useNow());
  const radius = selection.radius ?? settings.radius;
  const center = carriedNetwork ?? searchCenter.center;
  const query = useDayPlan(center, convertRadiusToKm(radius, settings.units), date);

  function clearCarriedNetwork() {
    updatePlannerSelection({ date, carriedNetwork: null, carriedTime: null });
  }

  const header = (
    <>
      <PlannerPickers today={today} date={date} radius={radius} />
      {clampNotice !== null && (
        <View style={tw`rounded-2xl bg-warning px-4 py-3`}>
          <AppText>{clampNotice}</AppText>
        </View>
      )}
      {center && (
        <View style={tw`flex-row flex-wrap items-center justify-between gap-x-4`}>
          <AppText variant="caption">
            Near {carriedNetwork?.name ?? describeCenter(searchCenter)}, best first
          </AppText>
          {carriedNetwork && searchCenter.center && (
            <Button variant="text" label="Use my area" onPress={clearCarriedNetwork} />
          )}
        </View>
      )}
    </>
  );

  const emptyState = center ? (
    <EmptyState Icon={SearchX} title="No networks found." message="Try a wider radius." />
  ) : (
    <EmptyState
      Icon={MapPinOff}
      title="Where do you want to ride?"
      message="Use your location, or open a network and tap “Plan this time”."
    >
      <DeviceLocationButton searchCenter={searchCenter} />
    </EmptyState>
  );

  return (
    <DayPlanList query={query} carriedTime={carriedTime} header={header} emptyState={emptyState} />
  );
}
