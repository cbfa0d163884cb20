import { useNavigation } from '@react-navigation/native';
import { TIER_LIMITS } from '@treadcast/common';
import { useTier } from '../../hooks/useTier';
import { useTheme } from '../../styles/theme';
import { HOURS_PER_DAY } from '../../utils/timeline';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

/** On the free tier, states Pro's chart range and opens the Paywall. */
export function ProRangeLink() {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { historyHours, forecastHours } = TIER_LIMITS.pro;
  if (useTier() === 'pro') {
    return null;
  }
  return (
    <Touchable onPress={() => navigation.navigate('Paywall')} style={tw`-my-3 justify-center py-2`}>
      <AppText variant="caption" style={tw`text-center`}>
        See {forecastHours / HOURS_PER_DAY} days ahead and {historyHours / HOURS_PER_DAY} back{' '}
        <AppText variant="caption" color="accent" style={tw`font-strong`}>
          with Pro
        </AppText>
      </AppText>
    </Touchable>
  );
}
