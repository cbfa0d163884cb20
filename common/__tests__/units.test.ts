import {
  formatDistance,
  formatPrecipitation,
  formatTemperature,
  formatWindSpeed,
} from '../src/index.ts';

test.each([
  ['temperature', formatTemperature, 16, ['61°F', '16°C']],
  ['wind speed', formatWindSpeed, 10, ['6 mph', '10 km/h']],
  ['precipitation', formatPrecipitation, 17.8, ['0.70 in', '17.8 mm']],
  ['distance', formatDistance, 12.3, ['7.6 mi', '12 km']],
])('%s is formatted in both unit systems', (_quantity, formatValue, value, expected) => {
  expect([formatValue(value, 'imperial'), formatValue(value, 'metric')]).toEqual(expected);
});

test('a temperature that rounds to zero has no minus sign', () => {
  expect(formatTemperature(-0.3, 'metric')).toBe('0°C');
});

test('a trace of rain is not printed as zero inches', () => {
  expect(formatPrecipitation(0.1, 'imperial')).toBe('<0.01 in');
});
