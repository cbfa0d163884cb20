import type { WatchSummary } from '@treadcast/common';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useDebounce } from 'use-debounce';
import { useHasPendingEdit } from '../../hooks/useWatchList';
import { showToast } from '../../stores/toastStore';
import { queueWatchEdit } from '../../stores/watchStore';
import { useTheme } from '../../styles/theme';
import { getCurrentVerdict } from '../../utils/currentConditions';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ConditionsSummary } from '../network/ConditionsSummary';
import { NetworkCard } from '../network/NetworkCard';
import type { NetworkSelection } from '../network/NetworkSplitView';
import { WatchControls } from './WatchControls';

const REMOVE_SWIPE_DISTANCE = 110;
/** An edit that the server confirms sooner doesn't shift the layout. */
const PENDING_LABEL_DELAY_MS = 800;

/** Its margin keeps it from showing at the card's antialiased corners. */
function RemoveAction() {
  const { tw, colors } = useTheme();
  return (
    <View aria-hidden style={tw`m-0.5 flex-1 items-end justify-center rounded-2xl bg-danger px-6`}>
      <View style={tw`items-center gap-1`}>
        <Trash size={24} color={colors.background} />
        <AppText variant="strong" color="background">
          Remove
        </AppText>
      </View>
    </View>
  );
}

function renderRemoveAction() {
  return <RemoveAction />;
}

function PendingLabel({ networkId }: { networkId: string }) {
  const { tw, colors } = useTheme();
  const [isVisible] = useDebounce(useHasPendingEdit(networkId), PENDING_LABEL_DELAY_MS);
  return (
    isVisible && (
      <View style={tw`flex-row items-center gap-2 pb-2`}>
        <CloudUpload size={16} color={colors.muted} />
        <AppText variant="caption" style={tw`shrink`}>
          Waiting to sync
        </AppText>
      </View>
    )
  );
}

interface WatchCardProps {
  watch: WatchSummary;
  nowMs: number;
  isOffline: boolean;
  selection: NetworkSelection;
}

export function WatchCard({ watch, nowMs, isOffline, selection }: WatchCardProps) {
  const { tw } = useTheme();
  const { networkId, network, conditions } = watch;
  const isSelected = networkId === selection.selectedNetworkId;

  function removeWatch() {
    queueWatchEdit({ type: 'remove', watch });
    showToast(`Stopped watching ${network.name}.`);
  }

  return (
    <Swipeable
      renderRightActions={renderRemoveAction}
      rightThreshold={REMOVE_SWIPE_DISTANCE}
      onSwipeableOpen={removeWatch}
      testID={`watch-card-${networkId}`}
    >
      <Card style={tw.style('overflow-hidden p-0', isSelected && 'border-accent')}>
        <NetworkCard
          network={{ ...network, distanceKm: null }}
          verdict={getCurrentVerdict(conditions, nowMs)}
          isSelected={isSelected}
          onPress={() => selection.openNetwork({ networkId })}
          accessibilityActions={[{ name: 'remove', label: 'Stop watching' }]}
          onAccessibilityAction={removeWatch}
          style={tw`rounded-none border-0`}
          testID={`watched-network-${networkId}`}
        >
          {conditions && (
            <ConditionsSummary conditions={conditions} nowMs={nowMs} isOffline={isOffline} />
          )}
        </NetworkCard>
        <View style={tw`border-t border-outline px-4 py-1`}>
          <WatchControls watch={watch} />
          <PendingLabel networkId={networkId} />
        </View>
      </Card>
    </Swipeable>
  );
}
