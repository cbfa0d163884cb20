import type { SurfaceState } from '@treadcast/common';
import { clamp } from './clamp.ts';
import { getNextDrySpellHours } from './dust.ts';
import type { GroundState } from './ground.ts';
import { sumTerms } from './scoreTerms.ts';
import type { TreadParameters } from './soil.ts';
import { getNextSurfaceState, getSurfaceCap } from './surface.ts';
import {
  advanceWetness,
  createWetnessState,
  getScoreTerms,
  getTotalWetness,
  type WaterFluxes,
  type WetnessState,
} from './wetness.ts';

/** The state of the riding surface, either exposed or shaded. */
export interface TreadState {
  wetness: WetnessState;
  drySpellHours: number;
  surfaceState: SurfaceState;
}

export function createTreadState(): TreadState {
  return { wetness: createWetnessState(), drySpellHours: 0, surfaceState: 'NORMAL' };
}

/** Advances `tread` by one hour, in place. `ground` is already at that hour. */
export function advanceTread(
  tread: TreadState,
  ground: GroundState,
  fluxes: WaterFluxes,
  parameters: TreadParameters,
): void {
  advanceWetness(tread.wetness, fluxes, parameters);
  const waterMm = getTotalWetness(tread.wetness) / parameters.rainCoefficient;
  tread.drySpellHours = getNextDrySpellHours(tread.drySpellHours, waterMm, ground.tempC);
  tread.surfaceState = getNextSurfaceState(tread, ground, fluxes);
}

export function getTreadScore(tread: TreadState): number {
  return clamp(sumTerms(getScoreTerms(tread.wetness)), 0, getSurfaceCap(tread));
}
