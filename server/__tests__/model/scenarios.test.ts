import { isRideable, VERDICT_MIN_SCORES } from '@treadcast/common';
import { getSoilParameters } from '../../src/model/soil.ts';
import {
  addStorm,
  buildDays,
  buildHours,
  FAST_SAND,
  MODERATE_LOAM,
  scoreWeather,
  SLOW_CLAY,
} from '../support/modelWeather.ts';

const JULY = { lowC: 18, highC: 30, peakSolarWm2: 900 };
const NOVEMBER = { lowC: 2, highC: 10, peakSolarWm2: 350 };
const FREEZE_THAW = { lowC: -5, highC: 9 };

describe('seasons', () => {
  test('snow that melts over frozen loam is SOFT or worse while it melts', () => {
    const hours = [
      ...buildHours(15, { tempC: -5, precipMm: 1 }),
      ...buildHours(5 * 24, { tempC: -5 }),
      ...buildHours(20, { tempC: 6 }),
    ];
    const meltScores = scoreWeather(hours)
      .slice(-20)
      .map(hour => hour.score);
    expect(Math.max(...meltScores)).toBeLessThan(VERDICT_MIN_SCORES.TACKY_CAUTION);
  });

  test('slow clay in freeze-thaw is below RIDEABLE in the afternoon five days after 20 mm', () => {
    const hours = scoreWeather(addStorm(buildDays(6, FREEZE_THAW), 20), SLOW_CLAY);
    const afternoonScores = hours.slice(-12, -6).map(hour => hour.score);
    expect(Math.max(...afternoonScores)).toBeLessThan(VERDICT_MIN_SCORES.RIDEABLE);
  });

  test('the same storm dries sooner in July than in November', () => {
    const countWetHours = climate =>
      scoreWeather(addStorm(buildDays(20, climate), 20)).filter(hour => !isRideable(hour.score))
        .length;
    expect(countWetHours(JULY)).toBeLessThan(countWetHours(NOVEMBER));
  });

  test('fast sand is rideable at noon after a dry month of frosty nights', () => {
    const noon = scoreWeather(addStorm(buildDays(31, FREEZE_THAW), 20), FAST_SAND).at(-12);
    expect(noon.score).toBeGreaterThanOrEqual(VERDICT_MIN_SCORES.RIDEABLE);
  });

  test('cold ground costs fast drainage less than moderate drainage', () => {
    const getColdPenalty = drainageClass =>
      scoreWeather(addStorm(buildDays(3, NOVEMBER), 10), { terrain: 'loam', drainageClass }).at(-1)
        .coldPenalty;
    expect(getColdPenalty('fast')).toBeLessThan(getColdPenalty('moderate'));
  });

  test.each([
    ['July', JULY],
    ['November', NOVEMBER],
  ])('the score does not fall at sunset in %s', (_month, climate) => {
    const scores = scoreWeather(addStorm(buildDays(6, climate), 20))
      .slice(16)
      .map(hour => hour.score);
    expect(scores).toEqual(scores.toSorted((first, second) => first - second));
  });
});

describe('drying', () => {
  const scoreDayAfterRain = overrides =>
    scoreWeather([...buildHours(1, { precipMm: 20 }), ...buildHours(24, overrides)]).at(-1);

  test.each([{ tempC: 30 }, { windKph: 30 }, { solarWm2: 800 }, { humidityPct: 30 }])(
    'dryingBonus grows with %j',
    overrides => {
      expect(scoreDayAfterRain(overrides).dryingBonus).toBeGreaterThan(
        scoreDayAfterRain({}).dryingBonus,
      );
    },
  );

  test('shaded tread dries more slowly', () => {
    const { score, shadedScore } = scoreDayAfterRain({});
    expect(shadedScore).toBeLessThan(score);
  });

  test('shaded tread has 1.5 times τ and half the solar input', () => {
    expect(getSoilParameters(MODERATE_LOAM).shaded).toEqual({
      rainCoefficient: 4,
      decayHours: 54,
      solarFraction: 0.5,
    });
  });
});

describe('missing weather', () => {
  const scoreGap = (hourCount, overrides) =>
    scoreWeather([...buildHours(1), ...buildHours(hourCount, overrides), ...buildHours(80)]);

  test('a day of missing rain and the 72 hours after it have no estimate', () => {
    expect(scoreGap(24, { precipMm: null }).slice(1, 97)).toEqual(Array(96).fill(null));
  });

  test('estimates resume 73 hours after missing rain', () => {
    expect(scoreGap(24, { precipMm: null })[97].score).toBe(100);
  });

  test('a gap of 3 hours is interpolated linearly', () => {
    const scoreRain = amountsMm =>
      scoreWeather(amountsMm.flatMap(precipMm => buildHours(1, { precipMm })));
    expect(scoreRain([0, null, null, null, 4])).toEqual(scoreRain([0, 1, 2, 3, 4]));
  });

  test('4 hours of missing wind leave only those hours without an estimate', () => {
    expect(scoreGap(4, { windKph: null }).filter(hour => hour === null)).toHaveLength(4);
  });

  test('rain in hours with no temperature counts afterwards', () => {
    expect(scoreGap(4, { tempC: null, precipMm: 10 })[5].score).toBe(0);
  });
});
