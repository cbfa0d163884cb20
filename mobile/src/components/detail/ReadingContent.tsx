import type { LocalTime, Reading } from '@treadcast/common';
import { useFormatOptions } from '../../hooks/useFormatOptions';
import type { Timeline } from '../../utils/timeline';
import { ChartSection } from './ChartSection';
import { InputsCard } from './InputsCard';
import { VerdictCard } from './VerdictCard';

interface ReadingContentProps {
  reading: Reading;
  timeline: Timeline;
  time?: LocalTime;
  isOffline: boolean;
}

export function ReadingContent({ reading, timeline, time, isOffline }: ReadingContentProps) {
  const options = useFormatOptions(timeline);
  return (
    <>
      <VerdictCard reading={reading} timeline={timeline} isOffline={isOffline} options={options} />
      <ChartSection network={reading.network} timeline={timeline} time={time} options={options}>
        <InputsCard reading={reading} options={options} />
      </ChartSection>
    </>
  );
}
