import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { IconButton } from '../common/IconButton';

export function SettingsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      Icon={Settings}
      label="Settings"
      hasOutline
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
