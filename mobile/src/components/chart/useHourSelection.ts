import { useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * The selected hour, or null to follow the current one. It is both React state, for the readout,
 * and a shared value, so that the cursor follows a finger without waiting for a render.
 */
export function useHourSelection(initialHour: number | null) {
  const [selectedHour, setSelectedHour] = useState(initialHour);
  const sharedHour = useSharedValue(initialHour);

  const selection = useMemo(() => {
    function selectHour(hour: number | null) {
      sharedHour.set(hour);
      setSelectedHour(hour);
    }

    function selectHourOnUI(hour: number) {
      'worklet';
      if (hour !== sharedHour.get()) {
        sharedHour.set(hour);
        scheduleOnRN(setSelectedHour, hour);
      }
    }

    return { sharedHour, selectHour, selectHourOnUI };
  }, [sharedHour]);

  return [selectedHour, selection] as const;
}

export type HourSelection = ReturnType<typeof useHourSelection>[1];
