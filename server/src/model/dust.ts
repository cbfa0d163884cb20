/** Less water than this in the ground doesn't bind dust. */
const MAX_DRY_WATER_MM = 1.5;
/** Dew keeps cooler ground from turning to dust. */
const MIN_GROUND_TEMP_C = 12;
const MIN_DRY_SPELL_HOURS = 10 * 24;

/** Counts the consecutive hours in which the ground is both dry and warm. */
export function getNextDrySpellHours(
  drySpellHours: number,
  waterMm: number,
  groundTempC: number,
): number {
  return waterMm < MAX_DRY_WATER_MM && groundTempC >= MIN_GROUND_TEMP_C ? drySpellHours + 1 : 0;
}

export function isDusty(drySpellHours: number): boolean {
  return drySpellHours >= MIN_DRY_SPELL_HOURS;
}
