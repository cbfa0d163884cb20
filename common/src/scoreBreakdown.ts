import type { Point } from './schemas/reading.ts';
import type { SurfaceState } from './surface.ts';
import { MAX_SCORE } from './verdict.ts';

export interface BreakdownLine {
  label: string;
  value: number;
}

type ExplainedPoint = Pick<
  Point,
  'score' | 'surfaceState' | 'rainPenalty' | 'dryingBonus' | 'coldPenalty'
>;

const CAP_LABELS: Partial<Record<SurfaceState, string>> = {
  FROZEN: 'Frozen ground',
  SNOW_COVERED: 'Snow on the trail',
  THAWING: 'Thawing ground',
};

/** The lines that explain `point.score`, and that sum to it. Lines with value 0 are omitted. */
export function getScoreBreakdown(point: ExplainedPoint): BreakdownLine[] {
  const termSum = MAX_SCORE - point.rainPenalty + point.dryingBonus - point.coldPenalty;
  const uncappedScore = Math.max(0, termSum);
  const capLabel = CAP_LABELS[point.surfaceState];
  const lines = [
    { label: 'Dry trail', value: MAX_SCORE },
    { label: capLabel ? 'Recent rain or snow' : 'Recent rain', value: -point.rainPenalty },
    { label: 'Sun, wind and warmth', value: point.dryingBonus },
    { label: 'Cold ground dries slowly', value: -point.coldPenalty },
    { label: 'Scores stop at 0', value: uncappedScore - termSum },
    { label: capLabel ?? 'Trail surface', value: point.score - uncappedScore },
  ];
  return lines.filter(line => line.value !== 0);
}
