import { isSnowfall } from '@treadcast/common';
import { getNextGroundTempC } from './drainage.ts';
import { advanceFrost, createFrostState, type FrostState } from './frost.ts';
import { advanceSnow, createSnowState, type SnowState } from './snow.ts';
import type { WeatherHour } from './weatherSeries.ts';

/** The state that depends on neither soil nor sun, so exposed and shaded tread share it. */
export interface GroundState {
  tempC: number;
  snow: SnowState;
  frost: FrostState;
}

/** The liquid water that reached the ground in one hour. */
export interface LiquidWater {
  rainMm: number;
  meltMm: number;
}

export function createGroundState(meanTempC: number, snowDepthM: number): GroundState {
  const snow = createSnowState(snowDepthM);
  return {
    tempC: snow.isCovering ? Math.min(0, meanTempC) : meanTempC,
    snow,
    frost: createFrostState(snow.isCovering),
  };
}

/** Advances `ground` by one hour, in place. */
export function advanceGround(ground: GroundState, { precipMm, tempC }: WeatherHour): LiquidWater {
  ground.tempC = getNextGroundTempC(ground.tempC, tempC);
  advanceFrost(ground.frost, tempC);
  const snowfallMm = isSnowfall(tempC) ? precipMm : 0;
  return { rainMm: precipMm - snowfallMm, meltMm: advanceSnow(ground.snow, snowfallMm, tempC) };
}
