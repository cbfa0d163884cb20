import { formatDayTime, getScoreBreakdown } from '@treadcast/common';
import type { FormatOptions } from '../../hooks/useFormatOptions';
import { useTheme } from '../../styles/theme';
import type { TimelineEntry } from '../../utils/timeline';
import { AppText } from '../common/AppText';
import { ValueRow } from '../common/ValueRow';
import { DetailCard } from './DetailCard';

function formatSignedValue(value: number): string {
  return `${value < 0 ? '−' : '+'}${Math.abs(value)}`;
}

interface BreakdownCardProps {
  entry: TimelineEntry;
  options: FormatOptions;
}

/** The terms that add up to the score of `entry`. */
export function BreakdownCard({ entry: { time, point }, options }: BreakdownCardProps) {
  const { tw } = useTheme();
  return (
    <DetailCard
      title={point ? `Why ${point.score}` : 'Why no estimate'}
      subtitle={formatDayTime(time, options.localNow, options.clock)}
      testID="breakdown-card"
    >
      {point ? (
        getScoreBreakdown(point).map(({ label, value }, index) => (
          <ValueRow
            key={label}
            label={label}
            value={index === 0 ? String(value) : formatSignedValue(value)}
          />
        ))
      ) : (
        <AppText style={tw`mb-2`}>
          Weather records are missing for this hour or the days before it, so the trails could be
          wet or dry.
        </AppText>
      )}
    </DetailCard>
  );
}
