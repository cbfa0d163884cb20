import { getVerdict, HOUR_MS, MINUTE_MS, TIER_LIMITS, toLocalTime } from '@treadcast/common';
import { summarizeReading } from '../../src/utils/summarizeReading';

/** A Thursday. */
export const CURRENT_HOUR = '2027-01-07T12:00:00-05:00';
export const NOW_MS = Date.parse(CURRENT_HOUR) + 10 * MINUTE_MS;

export function buildLocalTime(hourOffset) {
  return toLocalTime(Date.parse(CURRENT_HOUR) + hourOffset * HOUR_MS, CURRENT_HOUR);
}

export function buildNetwork(overrides = {}) {
  return {
    id: 'bent-creek',
    name: 'Bent Creek',
    town: 'Asheville',
    region: 'NC',
    country: 'US',
    lat: 35.5,
    lon: -82.6,
    timeZone: 'America/New_York',
    drainageClass: 'moderate',
    terrain: 'loam',
    hasExposureSplit: true,
    boundary: null,
    landManager: 'US Forest Service',
    statusUrl: null,
    ...overrides,
  };
}

function buildPoint(network, hourOffset, { score = 85, ...overrides }) {
  const hourOfDay = (((12 + hourOffset) % 24) + 24) % 24;
  return {
    time: buildLocalTime(hourOffset),
    score,
    verdict: getVerdict(score),
    exposedScore: network.hasExposureSplit ? score : null,
    shadedScore: network.hasExposureSplit ? Math.max(0, score - 10) : null,
    precipMm: 0,
    tempC: 15,
    windKph: 10,
    isForecast: hourOffset > 0,
    isDaylight: hourOfDay >= 8 && hourOfDay < 17,
    surfaceState: 'NORMAL',
    rainPenalty: 100 - score,
    dryingBonus: 0,
    coldPenalty: 0,
    ...overrides,
  };
}

/** A reading over the range of `tier`. `getPoint` overrides fields by offset from CURRENT_HOUR. */
export function buildReading({
  network = buildNetwork(),
  tier = 'free',
  getPoint = () => ({}),
  ...overrides
} = {}) {
  const { historyHours, forecastHours } = TIER_LIMITS[tier];
  return {
    networkId: network.id,
    network,
    modelTime: buildLocalTime(-1),
    hourlyPoints: Array.from({ length: historyHours + 1 + forecastHours }, (_, index) =>
      buildPoint(network, index - historyHours, getPoint(index - historyHours)),
    ),
    forecastEndsAt: buildLocalTime(forecastHours),
    inputs: {
      rain24hMm: 2.5,
      rain72hMm: 12.7,
      rain7dMm: 25.4,
      tempC: 15,
      humidityPct: 60,
      solarWm2: 400,
      windKph: 10,
      sources: ['Open-Meteo.com'],
    },
    fetchedAt: toLocalTime(NOW_MS, CURRENT_HOUR),
    ...overrides,
  };
}

export function buildNetworkSummary({ getPoint, distanceKm = 12, ...networkFields } = {}) {
  const reading = buildReading({ network: buildNetwork(networkFields), getPoint });
  return { ...summarizeReading(reading), distanceKm };
}
