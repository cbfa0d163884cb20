import { useNavigation } from '@react-navigation/native';
import { FREE_WATCH_LIMIT, type Reading } from '@treadcast/common';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useWindowDimensions } from 'react-native';
import { useAddWatch } from '../../hooks/useAddWatch';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTier } from '../../hooks/useTier';
import { useHasPendingEdit, useWatchList } from '../../hooks/useWatchList';
import { queueWatchEdit } from '../../stores/watchStore';
import { useTheme } from '../../styles/theme';
import { summarizeReading } from '../../utils/summarizeReading';
import { AppText } from '../common/AppText';
import { MAX_HEADER_FONT_SCALE } from '../common/Screen';
import { Touchable } from '../common/Touchable';

/** In a narrower header, the label would leave no room for the title. */
const LABEL_MIN_WIDTH = 360;

const APPEARANCES = {
  unwatched: { Icon: Bell, label: 'Watch', accessibleName: 'Watch' },
  active: { Icon: BellRing, label: 'Watching', accessibleName: 'Watching' },
  muted: { Icon: BellOff, label: 'Watching', accessibleName: 'Watching, muted' },
  pending: { Icon: CloudUpload, label: 'Watching', accessibleName: 'Watching, waiting to sync' },
};

/** Watches or unwatches the network of `reading`. It is sized for a Screen's `headerAction`. */
export function WatchButton({ reading }: { reading: Reading }) {
  const { tw, colors } = useTheme();
  const { width } = useWindowDimensions();
  // With large text, the button is below the header.
  const hasLabel = useIsLargeText() || width >= LABEL_MIN_WIDTH;
  const navigation = useNavigation();
  const tier = useTier();
  const addWatch = useAddWatch();
  const { watches } = useWatchList();
  const hasPendingEdit = useHasPendingEdit(reading.networkId);
  const watch = watches.find(({ networkId }) => networkId === reading.networkId);

  function getStatus(): keyof typeof APPEARANCES {
    if (!watch) {
      return 'unwatched';
    }
    if (hasPendingEdit) {
      return 'pending';
    }
    return watch.muted ? 'muted' : 'active';
  }

  function toggleWatch() {
    if (watch) {
      queueWatchEdit({ type: 'remove', watch });
    } else if (tier === 'free' && watches.length >= FREE_WATCH_LIMIT) {
      navigation.navigate('Paywall', { networkToWatch: summarizeReading(reading) });
    } else {
      addWatch(summarizeReading(reading));
    }
  }

  const { Icon, label, accessibleName } = APPEARANCES[getStatus()];
  const color = watch ? 'accent' : 'on-primary';
  return (
    <Touchable
      aria-label={accessibleName}
      accessibilityHint={watch && 'Stops watching this network'}
      onPress={toggleWatch}
      style={tw.style(
        'flex-row items-center justify-center gap-1.5 rounded-full border px-3',
        watch ? 'border-accent bg-selected' : 'border-primary bg-primary',
      )}
      testID="watch-button"
    >
      <Icon size={18} color={colors[color]} />
      {hasLabel && (
        <AppText variant="strong" color={color} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}
