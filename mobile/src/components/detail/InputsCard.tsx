import {
  floorToHour,
  formatDayTime,
  formatPrecipitation,
  formatTemperature,
  formatWindSpeed,
  toLocalTime,
  type Reading,
  type Units,
} from '@treadcast/common';
import type { FormatOptions } from '../../hooks/useFormatOptions';
import { ValueRow } from '../common/ValueRow';
import { DetailCard } from './DetailCard';

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** The inputs are those of the hour of the fetch, which the subtitle names. */
export function InputsCard({ reading, options }: { reading: Reading; options: FormatOptions }) {
  const { inputs, network, fetchedAt, forecastEndsAt } = reading;
  const { nowMs, localNow, units, clock } = options;
  const inputHourMs = floorToHour(Date.parse(fetchedAt));
  const inputTime = formatDayTime(toLocalTime(inputHourMs, fetchedAt), localNow, clock);
  const isOutdated = inputHourMs < floorToHour(nowMs);

  function formatInput(value: number | null, format: (value: number, units: Units) => string) {
    return value === null ? 'Unknown' : format(value, units);
  }

  return (
    <DetailCard
      title="Inputs"
      subtitle={`As of ${inputTime}${isOutdated ? ', when this was last updated' : ''}`}
      testID="inputs-card"
    >
      <ValueRow label="Rain, 24 hours" value={formatInput(inputs.rain24hMm, formatPrecipitation)} />
      <ValueRow label="Rain, 72 hours" value={formatInput(inputs.rain72hMm, formatPrecipitation)} />
      <ValueRow label="Rain, 7 days" value={formatInput(inputs.rain7dMm, formatPrecipitation)} />
      <ValueRow label="Temperature" value={formatInput(inputs.tempC, formatTemperature)} />
      <ValueRow label="Wind" value={formatInput(inputs.windKph, formatWindSpeed)} />
      <ValueRow
        label="Humidity"
        value={formatInput(inputs.humidityPct, percent => `${Math.round(percent)}%`)}
      />
      <ValueRow
        label="Sunshine"
        value={formatInput(inputs.solarWm2, solarWm2 => `${Math.round(solarWm2)} W/m²`)}
      />
      <ValueRow label="Terrain (estimated)" value={capitalizeWord(network.terrain)} />
      <ValueRow label="Drainage (estimated)" value={capitalizeWord(network.drainageClass)} />
      {forecastEndsAt !== null && (
        <ValueRow label="Forecast ends" value={formatDayTime(forecastEndsAt, localNow, clock)} />
      )}
      <ValueRow label="Source" value={inputs.sources.join(', ')} />
    </DetailCard>
  );
}
