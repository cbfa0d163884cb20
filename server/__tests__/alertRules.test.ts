import { ALERT_TYPES, HOUR_MS } from '@treadcast/common';
import { evaluateAlerts, listEnabledAlertTypes } from '../src/alerts/alertRules.ts';
import { ALL_ALERTS } from './support/requestBodies.ts';

const RAIN = { totalMm: 5 };

/** Returns a function that evaluates one watch at a given hour, and returns its due alert types. */
function createEvaluator(initialVerdict) {
  let state = {
    updatedAtMs: 0,
    verdict: initialVerdict,
    lastNotifiedVerdict: null,
    sentAtMs: { ready: null, prime: null, rain: null },
  };
  return (hour, verdict, { rain = null, ageHours = 0, enabledTypes = ALERT_TYPES } = {}) => {
    const observedAtMs = hour * HOUR_MS;
    const outlook = { observedAtMs, modelTimeMs: observedAtMs - ageHours * HOUR_MS, verdict, rain };
    const evaluation = evaluateAlerts(state, outlook, enabledTypes);
    state = evaluation?.nextState ?? state;
    return evaluation?.dueTypes ?? [];
  };
}

test.each([
  ['STAY_OFF', 'TACKY_CAUTION', []],
  ['SOFT', 'RIDEABLE', ['ready']],
  ['TACKY_CAUTION', 'RIDEABLE', ['ready']],
  ['TACKY_CAUTION', 'PRIME', ['ready', 'prime']],
  ['RIDEABLE', 'RIDEABLE', []],
  ['RIDEABLE', 'PRIME', ['prime']],
  ['PRIME', 'PRIME', []],
  ['PRIME', 'RIDEABLE', []],
  [null, 'PRIME', []],
])('%s to %s sends %j', (previousVerdict, verdict, expectedTypes) => {
  expect(createEvaluator(previousVerdict)(1, verdict)).toEqual(expectedTypes);
});

test.each([
  ['PRIME', ['rain']],
  ['RIDEABLE', ['rain']],
  ['TACKY_CAUTION', []],
])('forecast rain at %s sends %j', (verdict, expectedTypes) => {
  expect(createEvaluator(verdict)(1, verdict, { rain: RAIN })).toEqual(expectedTypes);
});

test('a rain warning that stays true is sent once per 12 hours', () => {
  const evaluateAt = createEvaluator('PRIME');
  const dueTypes = [1, 12, 13].map(hour => evaluateAt(hour, 'PRIME', { rain: RAIN }));
  expect(dueTypes).toEqual([['rain'], [], ['rain']]);
});

describe('after a ready alert at hour 1 and more rain', () => {
  let evaluateAt;
  beforeEach(() => {
    evaluateAt = createEvaluator('SOFT');
    evaluateAt(1, 'RIDEABLE');
    evaluateAt(2, 'SOFT');
  });

  test('a change at 12 hours is sent', () => {
    expect(evaluateAt(13, 'RIDEABLE')).toEqual(['ready']);
  });

  test('a change within 12 hours is dropped and not deferred', () => {
    expect([evaluateAt(12.99, 'RIDEABLE'), evaluateAt(14, 'RIDEABLE')]).toEqual([[], []]);
  });

  test('the other types have their own limits', () => {
    expect(evaluateAt(3, 'PRIME', { rain: RAIN })).toEqual(['prime', 'rain']);
  });
});

test('a change is deferred while the weather is over 6 hours old', () => {
  const evaluateAt = createEvaluator('SOFT');
  expect(evaluateAt(10, 'RIDEABLE', { ageHours: 6.01 })).toEqual([]);
  expect(evaluateAt(11, 'RIDEABLE', { ageHours: 6 })).toEqual(['ready']);
});

test('enabling a type does not report an earlier change', () => {
  const evaluateAt = createEvaluator('SOFT');
  evaluateAt(1, 'RIDEABLE', { enabledTypes: [] });
  expect(evaluateAt(2, 'RIDEABLE')).toEqual([]);
});

test('an observation that is older than the stored one is ignored', () => {
  const evaluateAt = createEvaluator('RIDEABLE');
  evaluateAt(2, 'SOFT');
  expect(evaluateAt(1.99, 'RIDEABLE')).toEqual([]);
});

test.each([
  ['a Pro watch', {}, {}, ['ready', 'prime', 'rain']],
  ['a free watch', {}, { tier: 'free' }, ['ready']],
  ['a muted watch', { muted: true }, {}, []],
  ['a watch with a flag off', { primeAlert: false }, {}, ['ready', 'rain']],
  [
    'an installation with a flag off',
    {},
    { enabledAlerts: { ...ALL_ALERTS, rainWarning: false } },
    ['ready', 'prime'],
  ],
])('the enabled types of %s', (_name, watch, installation, expectedTypes) => {
  const enabledTypes = listEnabledAlertTypes(
    { ...ALL_ALERTS, muted: false, ...watch },
    { tier: 'pro', enabledAlerts: ALL_ALERTS, ...installation },
  );
  expect(enabledTypes).toEqual(expectedTypes);
});
