import ServerOff from 'lucide-react-native/icons/server-off';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

export function MissingApiUrl() {
  return (
    <Screen title="Treadcast">
      <EmptyState
        Icon={ServerOff}
        title="This build has no server"
        message="Set API_URL in mobile/.env to an https address, then build the app again."
      />
    </Screen>
  );
}
