import { buildAnswer } from '../src/components/detail/answer/answer';
import { describeHeat } from '../src/components/detail/answer/heat';
import { buildTimeline } from '../src/utils/timeline';
import { buildNetwork, buildReading, CURRENT_HOUR, NOW_MS } from './support/builders';

const OPTIONS = { nowMs: NOW_MS, localNow: CURRENT_HOUR, units: 'metric', clock: '12h' };
const DRY = { score: 85 };
const WET = { score: 30 };
const GAP = { isGap: true };
const RAIN = { score: 30, precipMm: 4, surfaceState: 'RAINING' };
const THAW = { score: 30, surfaceState: 'THAWING' };

/** Each value of `phases` applies from the hour offset that is its key. Earlier hours are dry. */
function buildPoints(phases) {
  const offsets = Object.keys(phases).sort((first, second) => second - first);
  const { hourlyPoints } = buildReading({
    network: buildNetwork({ hasExposureSplit: false }),
    getPoint: hourOffset => phases[offsets.find(offset => offset <= hourOffset)] ?? DRY,
  });
  return hourlyPoints.filter(point => !point.isGap);
}

test.each([
  ['Good through at least Sun 12 PM', {}],
  ['Rideable from about 3 PM today', { 0: WET, 3: DRY }],
  ['Good until rain arrives Sat 2 PM', { 51: RAIN }],
  ['Good until snow arrives Sat 2 PM', { 51: { ...WET, precipMm: 6, tempC: -3 } }],
  ['Good until it thaws, about Fri 11 AM', { 23: THAW }],
  ['Rideable only until about 2 PM today', { 2: RAIN }],
  ['Rideable from about 3 PM today, but only until 7 PM today', { 0: WET, 3: DRY, 7: RAIN }],
  ['No lasting rideable spell through Sun 12 PM', { 0: WET, 3: DRY, 5: WET }],
  ['Not rideable through at least Sun 12 PM', { 0: WET }],
  ['Not rideable through at least 4 PM today', { 0: WET, 5: GAP, 70: WET }],
  ['Rideable until at least 4 PM today', { 5: GAP, 70: DRY }],
  ['Conditions right now are unknown', { 0: GAP, 5: DRY }],
  ['Raining now: too wet to ride', { 0: RAIN }],
  ['Raining now: expect slick trails', { 0: { ...RAIN, score: 75 } }],
  ['Thawing: riding now leaves ruts', { 0: THAW }],
  ['Snow is covering the trails', { 0: { score: 59, surfaceState: 'SNOW_COVERED' } }],
  ['Frozen: firm while the cold holds', { 0: { score: 79, surfaceState: 'FROZEN' } }],
  ['Frozen wet: expect ice', { 0: { score: 59, surfaceState: 'FROZEN' } }],
])('the headline is "%s"', (expectedHeadline, phases) => {
  expect(buildAnswer(buildPoints(phases), OPTIONS).headline).toBe(expectedHeadline);
});

test.each([
  ['Drying after 12 mm of rain in 3 days.', { '-5': RAIN, '-2': WET }],
  ['The ground is cold, so it dries slowly.', { 0: { ...WET, rainPenalty: 10, coldPenalty: 60 } }],
  ['Dry and dusty: expect loose corners.', { 0: { surfaceState: 'DUSTY' } }],
  ['Rideable from about Fri 12 PM.', { 0: THAW, 24: DRY }],
  ['Rideable again about Fri 12 PM.', { 5: RAIN, 24: DRY }],
  ['Estimates resume 5 PM today.', { 0: GAP, 5: DRY }],
  ['Shaded ground needs until 8 PM today.', { 0: { shadedScore: 50 }, 8: { shadedScore: 65 } }],
  [
    'Shaded ground only lasts until 8 PM today.',
    { 0: { shadedScore: 65 }, 8: { shadedScore: 50 } },
  ],
  ['Shaded ground has no rideable spell in this forecast.', { 0: { shadedScore: 50 } }],
])('the explanation says "%s"', (expectedSentence, phases) => {
  expect(buildAnswer(buildPoints(phases), OPTIONS).explanation).toContain(expectedSentence);
});

test('the heat note names the hottest of the next 24 hours', () => {
  const timeline = buildTimeline(buildPoints({ 2: { tempC: 35 }, 3: { tempC: 38 }, 4: DRY }));
  expect(describeHeat(timeline, OPTIONS)).toContain('38°C about 3 PM today');
});

test('heat in the past or after 24 hours gets no note', () => {
  const timeline = buildTimeline(buildPoints({ '-3': { tempC: 38 }, 0: DRY, 24: { tempC: 38 } }));
  expect(describeHeat(timeline, OPTIONS)).toBeNull();
});
