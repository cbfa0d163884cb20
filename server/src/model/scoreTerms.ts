import { MAX_SCORE } from '@treadcast/common';

export interface ScoreTerms {
  rainPenalty: number;
  dryingBonus: number;
  coldPenalty: number;
}

/** The rounded score before the floor at 0 and the surface cap. */
export function sumTerms({ rainPenalty, dryingBonus, coldPenalty }: ScoreTerms): number {
  return Math.round(MAX_SCORE - rainPenalty + dryingBonus - coldPenalty);
}

/**
 * Rounds `terms` to integers with the same `sumTerms`. The larger penalty takes the rounding
 * remainder, so that a negligible term never becomes a line of the breakdown.
 */
export function roundTerms(terms: ScoreTerms): ScoreTerms {
  const netPenalty = MAX_SCORE - sumTerms(terms);
  const dryingBonus = Math.round(terms.dryingBonus);
  if (terms.coldPenalty > terms.rainPenalty) {
    const rainPenalty = Math.round(terms.rainPenalty);
    return { rainPenalty, dryingBonus, coldPenalty: netPenalty + dryingBonus - rainPenalty };
  }
  const coldPenalty = Math.min(netPenalty, Math.round(terms.coldPenalty));
  return { rainPenalty: netPenalty + dryingBonus - coldPenalty, dryingBonus, coldPenalty };
}
