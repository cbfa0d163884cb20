import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTier } from '../../hooks/useTier';
import { Button } from '../common/Button';

export function RoundupButton() {
  const navigation = useNavigation();
  const tier = useTier();

  function openRoundup() {
    if (tier === 'pro') {
      navigation.navigate('Roundup');
    } else {
      navigation.navigate('Paywall', { nextRoute: { name: 'Roundup' } });
    }
  }

  return (
    <Button variant="outline" label="Saturday roundup" Icon={CalendarCheck} onPress={openRoundup} />
  );
}
