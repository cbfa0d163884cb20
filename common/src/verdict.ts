/** Ordered from best to worst. */
export const VERDICTS = ['PRIME', 'RIDEABLE', 'TACKY_CAUTION', 'SOFT', 'STAY_OFF'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const MAX_SCORE = 100;

export const VERDICT_MIN_SCORES: Record<Verdict, number> = {
  PRIME: 80,
  RIDEABLE: 60,
  TACKY_CAUTION: 40,
  SOFT: 20,
  STAY_OFF: 0,
};

/** TACKY_CAUTION is displayed as CAUTION, because riders use "tacky" for perfect dirt. */
export const VERDICT_LABELS: Record<Verdict, string> = {
  PRIME: 'PRIME',
  RIDEABLE: 'RIDEABLE',
  TACKY_CAUTION: 'CAUTION',
  SOFT: 'SOFT',
  STAY_OFF: 'STAY OFF',
};

export function getVerdict(score: number): Verdict {
  return VERDICTS.find(verdict => score >= VERDICT_MIN_SCORES[verdict]) ?? 'STAY_OFF';
}

export function isRideable(score: number): boolean {
  return score >= VERDICT_MIN_SCORES.RIDEABLE;
}
