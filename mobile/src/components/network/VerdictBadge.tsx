import type { Verdict } from '@treadcast/common';
import { View } from 'react-native';
import { getVerdictColor, useTheme } from '../../styles/theme';
import { formatVerdict } from '../../utils/formatNetwork';
import { AppText } from '../common/AppText';

const SIZES = {
  small: { paddingClasses: 'px-3 py-1', textClasses: 'text-[13px] leading-[18px]' },
  large: { paddingClasses: 'px-4 py-1.5', textClasses: 'text-[20px] leading-[28px]' },
};

interface VerdictBadgeProps {
  /** Null where there is no estimate. */
  verdict: Verdict | null;
  size?: keyof typeof SIZES;
}

export function VerdictBadge({ verdict, size = 'small' }: VerdictBadgeProps) {
  const { tw } = useTheme();
  const { paddingClasses, textClasses } = SIZES[size];
  return (
    <View
      style={tw.style('rounded-full', paddingClasses, {
        backgroundColor: getVerdictColor(verdict),
      })}
      testID="verdict-badge"
    >
      <AppText variant="heading" style={tw`text-white ${textClasses}`}>
        {formatVerdict(verdict)}
      </AppText>
    </View>
  );
}
