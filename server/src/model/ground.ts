import { isSnowfall, type SurfaceState } from '@treadcast/common';
import { clamp } from './clamp.ts';
import { getDrainageFactor, getNextGroundTempC } from './drainage.ts';
import { getNextDrySpellHours } from './dust.ts';
import { getEvaporationRate } from './evaporation.ts';
import { advanceFrost, createFrostState, isFrozenSolid, type FrostState } from './frost.ts';
import { sumTerms, type ScoreTerms } from './scoreTerms.ts';
import { advanceSnow, createSnowState, type SnowState } from './snow.ts';
import type { GroundParameters } from './soil.ts';
import { getNextSurfaceState, getSurfaceCap } from './surface.ts';
import type { WeatherHour } from './weatherSeries.ts';
import {
  advanceWetness,
  createWetnessState,
  getTotalWetness,
  type WetnessState,
} from './wetness.ts';

/** The state of either the exposed or the shaded ground of a network. */
export interface GroundState {
  groundTempC: number;
  snow: SnowState;
  frost: FrostState;
  wetness: WetnessState;
  drySpellHours: number;
  surfaceState: SurfaceState;
}

export function createGroundState(meanTempC: number, snowDepthM: number): GroundState {
  const snow = createSnowState(snowDepthM);
  return {
    groundTempC: snow.isCovering ? Math.min(0, meanTempC) : meanTempC,
    snow,
    frost: createFrostState(snow.isCovering),
    wetness: createWetnessState(),
    drySpellHours: 0,
    surfaceState: 'NORMAL',
  };
}

/** Advances every process of `ground` by one hour, in place. */
export function advanceGround(
  ground: GroundState,
  weather: WeatherHour,
  parameters: GroundParameters,
): void {
  const { precipMm, tempC } = weather;
  ground.groundTempC = getNextGroundTempC(ground.groundTempC, tempC);
  advanceFrost(ground.frost, tempC);

  const snowfallMm = isSnowfall(tempC) ? precipMm : 0;
  const rainMm = precipMm - snowfallMm;
  const meltMm = advanceSnow(ground.snow, snowfallMm, tempC);

  const fluxes = {
    precipMm,
    liquidMm: rainMm + meltMm,
    evaporationRate: getEvaporationRate(weather, parameters.solarFraction),
    drainageFactor: getDrainageFactor(ground.groundTempC, parameters.minDrainageFactor),
  };
  advanceWetness(ground.wetness, fluxes, parameters);

  const waterMm = getTotalWetness(ground.wetness) / parameters.rainCoefficient;
  ground.drySpellHours = getNextDrySpellHours(ground.drySpellHours, waterMm, ground.groundTempC);
  ground.surfaceState = getNextSurfaceState(ground, rainMm, meltMm);
}

export function getScoreTerms({ wetness, frost }: GroundState): ScoreTerms {
  return {
    rainPenalty: wetness.rainPenalty,
    dryingBonus: wetness.rainPenalty - wetness.baseWetness,
    // Ice doesn't rut, so until the thaw the surface cap replaces this term.
    coldPenalty: isFrozenSolid(frost) ? 0 : getTotalWetness(wetness) - wetness.baseWetness,
  };
}

export function getGroundScore(ground: GroundState): number {
  return clamp(sumTerms(getScoreTerms(ground)), 0, getSurfaceCap(ground));
}
