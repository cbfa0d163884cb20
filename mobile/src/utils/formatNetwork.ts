import {
  formatDistance,
  formatModelTime,
  getFreshness,
  VERDICT_LABELS,
  type ClockFormat,
  type LocalTime,
  type NetworkSummary,
  type Units,
  type Verdict,
} from '@treadcast/common';

export function formatVerdict(verdict: Verdict | null): string {
  return verdict ? VERDICT_LABELS[verdict] : 'No estimate';
}

/** "Asheville, NC · 8 mi", or without the distance if it is null. */
export function formatNetworkLocation(
  { town, region, distanceKm }: Pick<NetworkSummary, 'town' | 'region' | 'distanceKm'>,
  units: Units,
): string {
  const location = `${town}, ${region}`;
  return distanceKm === null ? location : `${location} · ${formatDistance(distanceKm, units)}`;
}

interface FreshnessOptions {
  nowMs: number;
  clock: ClockFormat;
  isOffline: boolean;
}

/** "Fresh · model time 8:40 AM" or "Offline · model time 8:40 AM". */
export function formatFreshness(
  modelTime: LocalTime,
  { nowMs, clock, isOffline }: FreshnessOptions,
): string {
  const status = isOffline ? 'Offline' : getFreshness(modelTime, nowMs);
  return `${status} · model time ${formatModelTime(modelTime, nowMs, clock)}`;
}
