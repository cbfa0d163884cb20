import { FREE_WATCH_LIMIT, TIER_LIMITS } from '@treadcast/common';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../styles/theme';
import { HOURS_PER_DAY } from '../../utils/timeline';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

type FeatureValue = string | boolean;

interface Feature {
  label: string;
  free: FeatureValue;
  pro: FeatureValue;
}

function buildRangeFeature(label: string, limit: 'historyHours' | 'forecastHours'): Feature {
  const { free, pro } = TIER_LIMITS;
  return {
    label,
    free: `${free[limit] / HOURS_PER_DAY} days`,
    pro: `${pro[limit] / HOURS_PER_DAY} days`,
  };
}

const FEATURES: Feature[] = [
  buildRangeFeature('Forecast', 'forecastHours'),
  buildRangeFeature('History', 'historyHours'),
  { label: 'Watched networks', free: String(FREE_WATCH_LIMIT), pro: 'Unlimited' },
  { label: 'Ready-to-ride alert', free: true, pro: true },
  { label: 'PRIME alerts', free: false, pro: true },
  { label: 'Rain warnings', free: false, pro: true },
  { label: 'Ride Planner', free: false, pro: true },
  { label: 'Saturday roundup', free: false, pro: true },
];

function describeValue(value: FeatureValue): string {
  if (typeof value === 'string') {
    return value;
  }
  return value ? 'Yes' : 'No';
}

function ValueCell({ value, isPro = false }: { value: FeatureValue; isPro?: boolean }) {
  const { tw, colors } = useTheme();
  const color = isPro ? 'accent' : 'muted';
  const Icon = value ? Check : Minus;
  return (
    <View style={tw.style('items-center', isPro ? 'w-22' : 'w-17')}>
      {typeof value === 'string' ? (
        <AppText variant={isPro ? 'strong' : 'body'} color={color} maxFontSizeMultiplier={1.2}>
          {value}
        </AppText>
      ) : (
        <Icon size={20} color={colors[color]} />
      )}
    </View>
  );
}

function FeatureRow({ label, free, pro }: Feature) {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const freeText = `Free: ${describeValue(free)}`;
  const proText = `Pro: ${describeValue(pro)}`;
  return (
    <View
      accessible
      aria-label={`${label}. ${freeText}. ${proText}`}
      style={tw.style('border-t border-outline py-2', !isLargeText && 'flex-row items-center')}
    >
      <AppText style={tw.style(!isLargeText && 'flex-1')}>{label}</AppText>
      {isLargeText ? (
        <>
          <AppText color="muted">{freeText}</AppText>
          <AppText variant="strong" color="accent">
            {proText}
          </AppText>
        </>
      ) : (
        <>
          <ValueCell value={free} />
          <ValueCell value={pro} isPro />
        </>
      )}
    </View>
  );
}

export function TierComparison() {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Card title={isLargeText ? 'Free and Pro' : undefined} style={tw`pb-1 pt-3`}>
      {!isLargeText && (
        <View aria-hidden style={tw`flex-row justify-end pb-2`}>
          <ValueCell value="Free" />
          <ValueCell value="Pro" isPro />
        </View>
      )}
      {FEATURES.map(feature => (
        <FeatureRow key={feature.label} {...feature} />
      ))}
    </Card>
  );
}
