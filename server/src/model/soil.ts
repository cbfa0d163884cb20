import type { DrainageClass, Exposure, Network, Terrain } from '@treadcast/common';

export type Soil = Pick<Network, 'terrain' | 'drainageClass'>;

export interface TreadParameters {
  /** k: the score points that 1 mm of rain costs. */
  rainCoefficient: number;
  /** τ: the time constant of drainage in warm ground. */
  decayHours: number;
  /** The fraction of `solarWm2` that reaches the tread. */
  solarFraction: number;
}

export interface SoilParameters extends Record<Exposure, TreadParameters> {
  /** The fraction of the drainage rate that remains in cold ground. */
  minDrainageFactor: number;
}

const RAIN_COEFFICIENTS: Record<Terrain, number> = { clay: 6, loam: 4, rocky: 3, sand: 2 };
const DECAY_HOURS: Record<DrainageClass, number> = { fast: 18, moderate: 36, slow: 60 };
const SHADED_DECAY_MULTIPLIER = 1.5;
const SHADED_SOLAR_FRACTION = 0.5;

/** Coarse soils drain by gravity in any season. Both factors are estimates: no record tests them. */
const FAST_MIN_DRAINAGE_FACTOR = 0.6;
const COARSE_MIN_DRAINAGE_FACTOR = 0.3;

function getMinDrainageFactor({ terrain, drainageClass }: Soil): number {
  if (drainageClass === 'fast') {
    return FAST_MIN_DRAINAGE_FACTOR;
  }
  return terrain === 'rocky' || terrain === 'sand' ? COARSE_MIN_DRAINAGE_FACTOR : 0;
}

export function getSoilParameters(soil: Soil): SoilParameters {
  const rainCoefficient = RAIN_COEFFICIENTS[soil.terrain];
  const decayHours = DECAY_HOURS[soil.drainageClass];
  return {
    exposed: { rainCoefficient, decayHours, solarFraction: 1 },
    shaded: {
      rainCoefficient,
      decayHours: decayHours * SHADED_DECAY_MULTIPLIER,
      solarFraction: SHADED_SOLAR_FRACTION,
    },
    minDrainageFactor: getMinDrainageFactor(soil),
  };
}
