/** The database stores indexes into this array, so new states are appended. */
export const SURFACE_STATES = [
  'NORMAL',
  'DUSTY',
  'RAINING',
  'FROZEN',
  'SNOW_COVERED',
  'THAWING',
] as const;
export type SurfaceState = (typeof SURFACE_STATES)[number];

const SNOWFALL_MAX_TEMP_C = 1;

/** Whether precipitation at `tempC` counts as snow, in the model and on the chart. */
export function isSnowfall(tempC: number): boolean {
  return tempC < SNOWFALL_MAX_TEMP_C;
}
