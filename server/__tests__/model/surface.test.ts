import { buildHours, MODERATE_LOAM, scoreWeather } from '../support/modelWeather.ts';

const COLD_RAIN = buildHours(4, { tempC: 3, precipMm: 1 });
const FREEZE = buildHours(12, { tempC: -6 });
const SNOWFALL = buildHours(6, { tempC: -6, precipMm: 1 });

/** Scores `history` and then one hour per value, and lists the surface states of those hours. */
function listStates(history, variable, values) {
  const hours = values.flatMap(value => buildHours(1, { [variable]: value }));
  return scoreWeather([...history, ...hours])
    .slice(history.length)
    .map(hour => hour.surfaceState);
}

test.each([
  ['dry frozen ground', 'FROZEN', 79, FREEZE],
  ['wet frozen ground', 'FROZEN', 59, [...COLD_RAIN, ...FREEZE]],
  ['a day just below zero', 'FROZEN', 79, buildHours(25, { tempC: -1 })],
  ['snow that holds 6 mm of water', 'SNOW_COVERED', 59, SNOWFALL],
  [
    'wet ground after a freeze',
    'THAWING',
    39,
    [...COLD_RAIN, ...FREEZE, ...buildHours(1, { tempC: 4 })],
  ],
  ['dry ground after a freeze', 'NORMAL', 100, [...FREEZE, ...buildHours(1, { tempC: 4 })]],
  ['a brief light frost', 'NORMAL', 100, buildHours(4, { tempC: -3 })],
  ['a warm dry spell of 10 days', 'DUSTY', 100, buildHours(240)],
  ['a cool dry spell of 10 days', 'NORMAL', 100, buildHours(240, { tempC: 8 })],
])('%s is %s and scores %i', (_name, surfaceState, score, hours) => {
  expect(scoreWeather(hours).at(-1)).toMatchObject({ surfaceState, score });
});

test('a trace of rain does not end DUSTY', () => {
  expect(listStates(buildHours(240), 'precipMm', [0.3, 0])).toEqual(['DUSTY', 'DUSTY']);
});

test('a shower ends DUSTY', () => {
  expect(listStates(buildHours(240), 'precipMm', [3, 0])).toEqual(['RAINING', 'NORMAL']);
});

test('THAWING ends a day after the frost has left the ground', () => {
  const thaw = buildHours(40, { tempC: 6, humidityPct: 100 });
  const states = scoreWeather([...COLD_RAIN, ...FREEZE, ...thaw]).map(hour => hour.surfaceState);
  // At +6 °C, the 72 °C·h of FREEZE stay at or above 24 °C·h for 8 hours.
  expect(states.slice(-40).indexOf('NORMAL') + 1).toBe(8 + 24);
});

describe('hysteresis', () => {
  test('RAINING lasts through drizzle, and ends with the rain', () => {
    expect(listStates([], 'precipMm', [0.4, 0.6, 0.2, 0.6, 0])).toEqual([
      'NORMAL',
      'RAINING',
      'RAINING',
      'RAINING',
      'NORMAL',
    ]);
  });

  test('THAWING lasts while the temperature oscillates around zero', () => {
    expect(listStates([...COLD_RAIN, ...FREEZE], 'tempC', [0.5, -1, 0.5, -1])).toEqual(
      Array(4).fill('THAWING'),
    );
  });

  test('SNOW_COVERED lasts when the snow melts to just under 5 mm', () => {
    const wetSnowfall = buildHours(5, { tempC: 0, precipMm: 1 });
    expect(listStates(wetSnowfall, 'tempC', [2, 2])).toEqual(['SNOW_COVERED', 'SNOW_COVERED']);
  });
});

describe('an initial snow depth', () => {
  test('covers the trail in the cold', () => {
    const [hour] = scoreWeather(buildHours(1, { tempC: -1 }), MODERATE_LOAM, 0.3);
    expect(hour.surfaceState).toBe('SNOW_COVERED');
  });

  test('implies frost, so its melt is a thaw', () => {
    const [hour] = scoreWeather(buildHours(1, { tempC: 6 }), MODERATE_LOAM, 0.3);
    expect(hour.surfaceState).toBe('THAWING');
  });
});
