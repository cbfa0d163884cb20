import { useFocusEffect } from '@react-navigation/native';
import { isWatchSelectionRequired } from '@treadcast/common';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { RadioCard } from '../components/common/RadioCard';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { useTier } from '../hooks/useTier';
import { useWatchList } from '../hooks/useWatchList';
import type { RootScreenProps } from '../navigation/types';
import { showToast } from '../stores/toastStore';
import { queueWatchEdit } from '../stores/watchStore';
import { useTheme } from '../styles/theme';

/** The prompt after Pro lapses. It closes once a watch is selected or Pro is renewed. */
export function WatchSelectionScreen({ navigation }: RootScreenProps<'WatchSelection'>) {
  const { tw } = useTheme();
  const watchList = useWatchList();
  const isRequired = isWatchSelectionRequired(watchList, useTier());
  const { watches } = watchList;
  const [checkedId, setCheckedId] = useState<string>();
  const checkedWatch = watches.find(watch => watch.networkId === checkedId) ?? watches[0];

  useFocusEffect(
    useCallback(() => {
      if (!isRequired) {
        navigation.goBack();
      }
    }, [isRequired, navigation]),
  );

  function confirmSelection() {
    if (checkedWatch) {
      queueWatchEdit({ type: 'select', watch: checkedWatch });
      showToast(`${checkedWatch.network.name} stays active. The others are muted.`);
    }
  }

  return (
    <Screen
      title="Pick one active watch"
      onBack={navigation.goBack}
      testID="watch-selection-screen"
    >
      <ScrollContent>
        <AppText>
          Your Pro subscription has ended, so one watch can send alerts. The others stay in your
          list, muted. You can switch at any time.
        </AppText>
        <View role="radiogroup" aria-label="Active watch" style={tw`gap-2`}>
          {watches.map(watch => (
            <RadioCard
              key={watch.networkId}
              label={watch.network.name}
              detail={`${watch.network.town}, ${watch.network.region}`}
              isChecked={watch === checkedWatch}
              onPress={() => setCheckedId(watch.networkId)}
            />
          ))}
        </View>
        <Button label="Keep this one active" onPress={confirmSelection} />
        <Button
          variant="outline"
          label="Renew Pro"
          onPress={() => navigation.navigate('Paywall')}
        />
      </ScrollContent>
    </Screen>
  );
}
