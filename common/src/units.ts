export const UNIT_SYSTEMS = ['imperial', 'metric'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

/** In miles or kilometers, according to the unit system. */
export const RADIUS_OPTIONS = [10, 25, 50] as const;
export type Radius = (typeof RADIUS_OPTIONS)[number];

const KM_PER_MILE = 1.609344;
export const MM_PER_INCH = 25.4;

export function getDistanceUnit(units: Units): string {
  return units === 'metric' ? 'km' : 'mi';
}

export function convertRadiusToKm(radius: Radius, units: Units): number {
  return units === 'metric' ? radius : radius * KM_PER_MILE;
}

export function convertTemperature(tempC: number, units: Units): number {
  return units === 'metric' ? tempC : tempC * 1.8 + 32;
}

export function formatTemperature(tempC: number, units: Units): string {
  return `${Math.round(convertTemperature(tempC, units))}°${units === 'metric' ? 'C' : 'F'}`;
}

export function formatWindSpeed(windKph: number, units: Units): string {
  return units === 'metric'
    ? `${Math.round(windKph)} km/h`
    : `${Math.round(windKph / KM_PER_MILE)} mph`;
}

export function formatPrecipitation(precipMm: number, units: Units): string {
  if (units === 'metric') {
    return `${Number(precipMm.toFixed(1))} mm`;
  }
  const inches = (precipMm / MM_PER_INCH).toFixed(2);
  return precipMm > 0 && inches === '0.00' ? '<0.01 in' : `${inches} in`;
}

export function formatDistance(distanceKm: number, units: Units): string {
  const distance = units === 'metric' ? distanceKm : distanceKm / KM_PER_MILE;
  return `${Number(distance.toFixed(distance < 10 ? 1 : 0))} ${getDistanceUnit(units)}`;
}
