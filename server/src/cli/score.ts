import { getVerdict, HOUR_MS } from '@treadcast/common';
import { createInitialState } from '../model/modelState.ts';
import { scoreHours, type HourScore } from '../model/scoreModel.ts';
import { readWeatherCsv } from '../weather/weatherCsv.ts';
import { runCommand } from './runCommand.ts';
import { parseSoilArguments } from './soilArguments.ts';

const SCORE_COLUMNS = [
  'score',
  'verdict',
  'surface_state',
  'rain_penalty',
  'drying_bonus',
  'cold_penalty',
];

/** An hour with no estimate has its time and otherwise empty cells. */
function formatRow(timeMs: number, hour: HourScore | null): string {
  const time = new Date(timeMs).toISOString().replace('.000Z', 'Z');
  if (!hour) {
    return time + ','.repeat(SCORE_COLUMNS.length);
  }
  const terms = [hour.rainPenalty, hour.dryingBonus, hour.coldPenalty].map(term => term.toFixed(2));
  return [time, hour.score, getVerdict(hour.score), hour.surfaceState, ...terms].join(',');
}

await runCommand(async () => {
  const { soil, path } = parseSoilArguments('score', 'FILE');
  const { startMs, series } = await readWeatherCsv(path);
  const hours = scoreHours(series, soil, createInitialState(series, null));
  const rows = hours.map((hour, index) => formatRow(startMs + index * HOUR_MS, hour));
  // Unlike stdout.write, console.log ignores the EPIPE that a reader such as `head` causes.
  console.log([['time', ...SCORE_COLUMNS].join(','), ...rows].join('\n'));
});
