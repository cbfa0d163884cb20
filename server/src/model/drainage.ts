import { clamp } from './clamp.ts';

/** The ground lags the air by 25 days, so spring is muddier than an equally warm autumn. */
const GROUND_TEMP_LAG_HOURS = 600;
/** At or below this ground temperature, vegetation is dormant and the subsoil stays saturated. */
const COLD_GROUND_TEMP_C = 6;
/** At or above this ground temperature, the ground drains at its full rate. */
const WARM_GROUND_TEMP_C = 18;

export function getNextGroundTempC(groundTempC: number, tempC: number): number {
  return groundTempC + (tempC - groundTempC) / GROUND_TEMP_LAG_HOURS;
}

/** The fraction of the full drainage rate: `minDrainageFactor` in cold ground and 1 in warm. */
export function getDrainageFactor(groundTempC: number, minDrainageFactor: number): number {
  const factor = (groundTempC - COLD_GROUND_TEMP_C) / (WARM_GROUND_TEMP_C - COLD_GROUND_TEMP_C);
  return clamp(factor, minDrainageFactor, 1);
}
