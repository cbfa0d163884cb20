import type { NetworkSummary, Verdict } from '@treadcast/common';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSettingsStore } from '../../stores/settingsStore';
import { useTheme } from '../../styles/theme';
import { formatNetworkLocation } from '../../utils/formatNetwork';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../common/AppText';
import { CARD_CLASSES } from '../common/Card';
import { Touchable, type TouchableProps } from '../common/Touchable';
import { VerdictBadge } from './VerdictBadge';

interface NetworkCardProps extends TouchableProps {
  network: Omit<NetworkSummary, 'conditions'>;
  verdict: Verdict | null;
  isSelected?: boolean;
  children?: ReactNode;
}

/** A list row with a network's name, location and verdict above `children`. */
export function NetworkCard({
  network,
  verdict,
  isSelected = false,
  style,
  children,
  ...touchableProps
}: NetworkCardProps) {
  const { tw } = useTheme();
  const units = useSettingsStore(settings => settings.units);
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-selected={isSelected}
      style={[
        tw.style(CARD_CLASSES, 'gap-2 py-3', isSelected && 'border-accent bg-selected'),
        style,
      ]}
      testID={`network-${network.id}`}
      {...touchableProps}
    >
      <View style={tw.style('items-start justify-between gap-2', !isLargeText && 'flex-row')}>
        <View style={tw`max-w-full shrink`}>
          <AppText variant="heading">{network.name}</AppText>
          <AppText variant="caption">{formatNetworkLocation(network, units)}</AppText>
        </View>
        <VerdictBadge verdict={verdict} />
      </View>
      {children}
    </Touchable>
  );
}
