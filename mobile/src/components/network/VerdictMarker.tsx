import type { Verdict } from '@treadcast/common';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Droplet from 'lucide-react-native/icons/droplet';
import Minus from 'lucide-react-native/icons/minus';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { getVerdictColor, useTheme } from '../../styles/theme';

const VERDICT_ICONS: Record<Verdict, LucideIcon> = {
  PRIME: Star,
  RIDEABLE: Check,
  TACKY_CAUTION: TriangleAlert,
  SOFT: Droplet,
  STAY_OFF: X,
};

/** A map marker. Its icon distinguishes verdicts without color. */
export function VerdictMarker({ verdict }: { verdict: Verdict | null }) {
  const { tw } = useTheme();
  const Icon = verdict ? VERDICT_ICONS[verdict] : Minus;
  return (
    <View
      style={tw.style('h-7 w-7 items-center justify-center rounded-full border-2 border-white', {
        backgroundColor: getVerdictColor(verdict),
      })}
    >
      <Icon size={14} color="white" strokeWidth={3} />
    </View>
  );
}
