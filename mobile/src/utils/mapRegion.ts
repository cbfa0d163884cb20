import type { Coordinates } from '@treadcast/common';
import type { MapRegion } from '../services/map/types';

const US_AND_CANADA_REGION: MapRegion = { lat: 43, lon: -96, latSpan: 36, lonSpan: 64 };
const MIN_SPAN_DEGREES = 0.15;
const PADDING_FACTOR = 1.3;

function measureExtent(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {
    midpoint: (min + max) / 2,
    span: Math.max(MIN_SPAN_DEGREES, (max - min) * PADDING_FACTOR),
  };
}

/** The region that shows all `locations`, or the US and Canada if there is none. */
export function fitMapRegion(locations: Coordinates[]): MapRegion {
  if (locations.length === 0) {
    return US_AND_CANADA_REGION;
  }
  const latExtent = measureExtent(locations.map(location => location.lat));
  const lonExtent = measureExtent(locations.map(location => location.lon));
  return {
    lat: latExtent.midpoint,
    lon: lonExtent.midpoint,
    latSpan: latExtent.span,
    lonSpan: lonExtent.span,
  };
}
