import { DRAINAGE_CLASSES, getScoreBreakdown, TERRAINS } from '@treadcast/common';
import fc from 'fast-check';
import { createInitialState, parseModelState } from '../../src/model/modelState.ts';
import { advanceState, scoreHours } from '../../src/model/scoreModel.ts';
import { roundTerms } from '../../src/model/scoreTerms.ts';
import { buildHours, scoreWeather, toSeries } from '../support/modelWeather.ts';

const RAIN_COEFFICIENTS = { clay: 6, loam: 4, rocky: 3, sand: 2 };
const DECAY_HOURS = { fast: 18, moderate: 36, slow: 60 };
const TOLERANCE = 1e-8;

function createTenthsArbitrary(min, max) {
  return fc.integer({ min: min * 10, max: max * 10 }).map(tenths => tenths / 10);
}

/** Runs of constant weather, so that snow and frost have time to build up. */
function createWeatherArbitrary(minTempC) {
  const hour = fc.record({
    precipMm: fc.oneof(
      { arbitrary: fc.constant(0), weight: 6 },
      createTenthsArbitrary(0, 1),
      createTenthsArbitrary(0, 20),
    ),
    tempC: createTenthsArbitrary(minTempC, 35),
    humidityPct: fc.integer({ min: 0, max: 105 }),
    solarWm2: fc.integer({ min: -5, max: 1100 }),
    windKph: createTenthsArbitrary(0, 60),
  });
  return fc
    .array(fc.tuple(fc.integer({ min: 1, max: 18 }), hour), { minLength: 5, maxLength: 25 })
    .map(runs => runs.flatMap(([hourCount, weather]) => buildHours(hourCount, weather)));
}

const anyWeather = createWeatherArbitrary(-25);
const warmWeather = createWeatherArbitrary(19);
const anySoil = fc.record({
  terrain: fc.constantFrom(...TERRAINS),
  drainageClass: fc.constantFrom(...DRAINAGE_CLASSES),
});

function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), { seed: 1, numRuns: 200 });
}

function getSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function getBaseScore({ rainPenalty, dryingBonus }) {
  return Math.round(Math.max(0, 100 - rainPenalty + dryingBonus));
}

test('rainPenalty equals the literal sum of precipMm × k × e^(-hoursAgo / τ)', () => {
  assertProperty(anyWeather, anySoil, (hours, soil) => {
    const terms = hours
      .toReversed()
      .map(
        ({ precipMm }, hoursAgo) =>
          precipMm *
          RAIN_COEFFICIENTS[soil.terrain] *
          Math.exp(-hoursAgo / DECAY_HOURS[soil.drainageClass]),
      );
    expect(scoreWeather(hours, soil).at(-1).rainPenalty).toBeCloseTo(getSum(terms), 8);
  });
});

test('dryingBonus is between 0 and rainPenalty', () => {
  assertProperty(anyWeather, anySoil, (hours, soil) => {
    const isInRange = hour => hour.dryingBonus >= 0 && hour.dryingBonus <= hour.rainPenalty;
    expect(scoreWeather(hours, soil).every(isInRange)).toBe(true);
  });
});

test.each(['tempC', 'windKph', 'solarWm2'])('no dryingBonus falls when %s rises', variable => {
  assertProperty(
    anyWeather,
    anySoil,
    fc.nat(),
    createTenthsArbitrary(0, 25),
    (hours, soil, offset, increase) => {
      const index = offset % hours.length;
      const raisedHour = { ...hours[index], [variable]: hours[index][variable] + increase };
      const before = scoreWeather(hours, soil);
      const after = scoreWeather(hours.with(index, raisedHour), soil);
      const changes = after.map(
        (hour, hourIndex) => hour.dryingBonus - before[hourIndex].dryingBonus,
      );
      expect(Math.min(...changes)).toBeGreaterThan(-TOLERANCE);
    },
  );
});

test('score is an integer from 0 to baseScore', () => {
  assertProperty(anyWeather, anySoil, (hours, soil) => {
    const isInRange = hour =>
      Number.isInteger(hour.score) && hour.score >= 0 && hour.score <= getBaseScore(hour);
    expect(scoreWeather(hours, soil).every(isInRange)).toBe(true);
  });
});

test('score equals baseScore where the ground has stayed warm', () => {
  assertProperty(warmWeather, anySoil, (hours, soil) => {
    const scores = scoreWeather(hours, soil);
    expect(scores.map(hour => hour.score)).toEqual(scores.map(getBaseScore));
  });
});

test('shadedScore is never above score', () => {
  assertProperty(anyWeather, anySoil, (hours, soil) => {
    expect(scoreWeather(hours, soil).every(hour => hour.shadedScore <= hour.score)).toBe(true);
  });
});

test('later weather changes no earlier score', () => {
  assertProperty(anyWeather, anyWeather, anySoil, (hours, laterHours, soil) => {
    const state = createInitialState(toSeries(hours), null);
    const allScores = scoreHours(toSeries([...hours, ...laterHours]), soil, state);
    expect(allScores.slice(0, hours.length)).toEqual(scoreHours(toSeries(hours), soil, state));
  });
});

test('resuming from a serialized state gives the scores of one uninterrupted pass', () => {
  assertProperty(anyWeather, anyWeather, anySoil, (prunedHours, hours, soil) => {
    const series = toSeries([...prunedHours, ...hours]);
    const initialState = createInitialState(series, null);
    const json = JSON.stringify(advanceState(series, soil, initialState, prunedHours.length));
    expect(scoreHours(toSeries(hours), soil, parseModelState(JSON.parse(json)))).toEqual(
      scoreHours(series, soil, initialState).slice(prunedHours.length),
    );
  });
});

test('a rounded term is a non-negative integer within 2 of the exact term', () => {
  assertProperty(anyWeather, anySoil, (hours, soil) => {
    const hasValidTerms = hour =>
      Object.entries(roundTerms(hour)).every(
        ([name, term]) => Number.isInteger(term) && term >= 0 && Math.abs(term - hour[name]) < 2,
      );
    expect(scoreWeather(hours, soil).every(hasValidTerms)).toBe(true);
  });
});

test('rounding leaves no remainder for the breakdown to attribute to an uncapped surface', () => {
  assertProperty(anyWeather, anySoil, (hours, soil) => {
    const lines = scoreWeather(hours, soil).flatMap(hour =>
      getScoreBreakdown({ ...hour, ...roundTerms(hour) }),
    );
    expect(lines.map(line => line.label)).not.toContain('Trail surface');
  });
});
