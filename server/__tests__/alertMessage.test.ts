import { HOUR_MS, SURFACE_STATES } from '@treadcast/common';
import { buildAlertMessage } from '../src/alerts/alertMessage.ts';
import { buildOutlook } from '../src/alerts/outlook.ts';

const NOON_MS = Date.parse('2027-01-07T12:00:00-05:00');
const US_FORMATS = { units: 'imperial', clock: '12h' };

function buildTestOutlook(arrays) {
  const row = {
    id: 'bent-creek',
    name: 'Bent Creek',
    timeZone: 'America/New_York',
    modelTime: new Date(NOON_MS),
    score: [70],
    surfaceStateIndex: [0],
    precipMm: [],
    tempC: Array(30).fill(15),
    ...arrays,
  };
  return buildOutlook(row, NOON_MS + HOUR_MS / 4);
}

test('a network has no outlook in an hour with no estimate', () => {
  expect(buildTestOutlook({ score: [null, 90] })).toBeNull();
});

test.each([
  ['4.9 mm', { 1: 4.9 }, false],
  ['5 mm in total', { 1: 1.4, 2: 2.8, 24: 0.8 }, true],
  ['rain that has already fallen', { 0: 9 }, false],
  ['rain after 24 hours', { 25: 9 }, false],
])('the rain threshold with %s', (_name, precipMmByHour, isReached) => {
  const { rain } = buildTestOutlook({ precipMm: Object.assign([], precipMmByHour) });
  expect(rain !== null).toBe(isReached);
});

test.each([
  ['ready', { score: [60, 70] }, 'Estimated RIDEABLE as of Thu 12 PM.'],
  [
    'ready',
    { score: [79, 39], surfaceStateIndex: [SURFACE_STATES.indexOf('FROZEN')] },
    'Estimated RIDEABLE as of Thu 12 PM. The ground is frozen. Should stay rideable until Thu 1 PM.',
  ],
  [
    'prime',
    { score: [80, 80, 79] },
    'Estimated PRIME as of Thu 12 PM. Should stay PRIME until Thu 2 PM.',
  ],
  [
    'rain',
    { precipMm: [0, 0, 12.7] },
    '0.50 in of rain is forecast between Thu 1 PM and Thu 2 PM.',
  ],
  [
    'rain',
    { precipMm: [0, 0, 8], tempC: [-3, -3, -3] },
    'Snow is forecast between Thu 1 PM and Thu 2 PM.',
  ],
])('the text of a %s alert for %j', (type, arrays, expectedBody) => {
  expect(buildAlertMessage(type, buildTestOutlook(arrays), US_FORMATS).body).toBe(expectedBody);
});

test.each([
  ['ready', 'the verdict ends', { score: [70, 70, 70, 50] }],
  ['rain', '5 mm has fallen', { precipMm: [0, 0.1, 0, 5, 5] }],
])('a %s alert expires when %s', (type, _event, arrays) => {
  const message = buildAlertMessage(type, buildTestOutlook(arrays), US_FORMATS);
  expect(message.expiresAtMs).toBe(NOON_MS + 3 * HOUR_MS);
});

test.each([
  [[1, 0, 6], 'Rain is coming to Bent Creek'],
  [[1, 6], 'Rain has started at Bent Creek'],
])('the title of a rain warning for %j mm', (precipMm, expectedTitle) => {
  const message = buildAlertMessage('rain', buildTestOutlook({ precipMm }), US_FORMATS);
  expect(message.title).toBe(expectedTitle);
});
