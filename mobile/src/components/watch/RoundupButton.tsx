import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useOpenProRoute } from '../../hooks/useOpenProRoute';
import { Button } from '../common/Button';

export function RoundupButton() {
  const openProRoute = useOpenProRoute();
  return (
    <Button
      variant="outline"
      label="Saturday roundup"
      Icon={CalendarCheck}
      onPress={() => openProRoute({ name: 'Roundup' })}
    />
  );
}
