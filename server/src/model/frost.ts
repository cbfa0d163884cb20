import { clamp } from './clamp.ts';

export interface FrostState {
  /** °C·h below zero, less the °C·h above zero since: a proxy for the depth of the frost. */
  degreeHours: number;
  /** °C·h below zero since the air was last above zero. */
  surfaceDegreeHours: number;
  isSurfaceFrozen: boolean;
  /** Positive from a freeze until `THAW_HOURS` after the frost has left the ground. */
  thawHoursLeft: number;
}

/** One hard night, such as 6 hours at -4 °C, freezes the tread. */
const FROST_DEGREE_HOURS = 24;
/** The deepest frost leaves the ground in about 12 days at +5 °C. */
const MAX_DEGREE_HOURS = 1500;
/** Assumed under a snow cover that predates the weather history: about a week at -3 °C. */
const SNOW_COVER_DEGREE_HOURS = 500;
/** A thawed surface above frost refreezes at this temperature. The margin to 0 °C is hysteresis. */
const REFREEZE_TEMP_C = -2;
/** Soil that ice has loosened stays weak for this long. */
const THAW_HOURS = 24;

export function createFrostState(hasSnowCover: boolean): FrostState {
  return {
    degreeHours: hasSnowCover ? SNOW_COVER_DEGREE_HOURS : 0,
    surfaceDegreeHours: 0,
    isSurfaceFrozen: hasSnowCover,
    thawHoursLeft: hasSnowCover ? THAW_HOURS : 0,
  };
}

/** Advances `frost` by one hour, in place. */
export function advanceFrost(frost: FrostState, tempC: number): void {
  frost.degreeHours = clamp(frost.degreeHours - tempC, 0, MAX_DEGREE_HOURS);
  const hasFrost = frost.degreeHours >= FROST_DEGREE_HOURS;

  if (tempC > 0) {
    frost.surfaceDegreeHours = 0;
    frost.isSurfaceFrozen = false;
  } else {
    frost.surfaceDegreeHours -= tempC;
    frost.isSurfaceFrozen ||=
      frost.surfaceDegreeHours >= FROST_DEGREE_HOURS || (hasFrost && tempC <= REFREEZE_TEMP_C);
  }

  const hasIce = frost.isSurfaceFrozen || (hasFrost && frost.thawHoursLeft > 0);
  frost.thawHoursLeft = hasIce ? THAW_HOURS : Math.max(0, frost.thawHoursLeft - 1);
}
