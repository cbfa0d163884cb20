import fc from 'fast-check';
import { getScoreBreakdown, SURFACE_STATES } from '../src/index.ts';

const DRY_POINT = {
  score: 100,
  surfaceState: 'NORMAL',
  rainPenalty: 0,
  dryingBonus: 0,
  coldPenalty: 0,
};

test('a term of 0 has no line', () => {
  expect(getScoreBreakdown(DRY_POINT)).toEqual([{ label: 'Dry trail', value: 100 }]);
});

test('each term has a signed line', () => {
  const point = { ...DRY_POINT, score: 55, rainPenalty: 50, dryingBonus: 12, coldPenalty: 7 };
  expect(getScoreBreakdown(point)).toEqual([
    { label: 'Dry trail', value: 100 },
    { label: 'Recent rain', value: -50 },
    { label: 'Sun, wind and warmth', value: 12 },
    { label: 'Cold ground dries slowly', value: -7 },
  ]);
});

test('the floor at 0 has its own line', () => {
  const lines = getScoreBreakdown({ ...DRY_POINT, score: 0, rainPenalty: 130 });
  expect(lines.at(-1)).toEqual({ label: 'Scores stop at 0', value: 30 });
});

test.each([
  ['FROZEN', 79, { label: 'Frozen ground', value: -21 }],
  ['SNOW_COVERED', 59, { label: 'Snow on the trail', value: -41 }],
  ['THAWING', 39, { label: 'Thawing ground', value: -61 }],
])('the cap of %s has its own line', (surfaceState, score, expectedLine) => {
  expect(getScoreBreakdown({ ...DRY_POINT, surfaceState, score }).at(-1)).toEqual(expectedLine);
});

test('a cap above the score has no line', () => {
  const lines = getScoreBreakdown({
    ...DRY_POINT,
    surfaceState: 'THAWING',
    score: 20,
    coldPenalty: 80,
  });
  expect(lines.map(line => line.label)).not.toContain('Thawing ground');
});

test('on a winter surface, the precipitation line names snow too', () => {
  const lines = getScoreBreakdown({
    ...DRY_POINT,
    surfaceState: 'SNOW_COVERED',
    score: 50,
    rainPenalty: 50,
  });
  expect(lines).toContainEqual({ label: 'Recent rain or snow', value: -50 });
});

test('the lines of any point sum to its score', () => {
  const anyPoint = fc.record({
    score: fc.nat(100),
    surfaceState: fc.constantFrom(...SURFACE_STATES),
    rainPenalty: fc.nat(500),
    dryingBonus: fc.nat(500),
    coldPenalty: fc.nat(120),
  });
  const property = fc.property(anyPoint, point => {
    expect(getScoreBreakdown(point).reduce((sum, line) => sum + line.value, 0)).toBe(point.score);
  });
  fc.assert(property, { seed: 1 });
});
