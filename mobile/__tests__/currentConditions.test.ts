import { HOUR_MS } from '@treadcast/common';
import { describeOutlook, getCurrentVerdict } from '../src/utils/currentConditions';
import { buildNetworkSummary, NOW_MS } from './support/builders';

function buildConditions(getScore) {
  return buildNetworkSummary({ getPoint: hourOffset => ({ score: getScore(hourOffset) }) })
    .conditions;
}

const DRYING_CONDITIONS = buildConditions(hourOffset => (hourOffset < 22 ? 30 : 70));

test.each([
  ['Good to ride', () => 90],
  ['Rideable until Sat 2 PM', hourOffset => (hourOffset < 50 ? 90 : 30)],
  ['Rideable from Fri 10 AM', hourOffset => (hourOffset < 22 ? 30 : 70)],
  ['Not rideable soon', hourOffset => (hourOffset === 5 ? 60 : 30)],
])('describeOutlook returns "%s"', (expectedText, getScore) => {
  expect(describeOutlook(buildConditions(getScore), NOW_MS, '12h')).toBe(expectedText);
});

test('cached conditions advance with the clock', () => {
  expect(getCurrentVerdict(DRYING_CONDITIONS, NOW_MS)).toBe('SOFT');
  expect(getCurrentVerdict(DRYING_CONDITIONS, NOW_MS + 22 * HOUR_MS)).toBe('RIDEABLE');
});

test('the outlook of cached conditions is relative to the current day', () => {
  expect(describeOutlook(DRYING_CONDITIONS, NOW_MS + 20 * HOUR_MS, '12h')).toBe(
    'Rideable from 10 AM today',
  );
});

test('cached conditions give no verdict or outlook past their last hour', () => {
  expect(getCurrentVerdict(DRYING_CONDITIONS, NOW_MS + 72 * HOUR_MS)).toBeNull();
  expect(describeOutlook(DRYING_CONDITIONS, NOW_MS + 72 * HOUR_MS, '12h')).toBeNull();
});
