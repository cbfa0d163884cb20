import { clampPlannerDate, listPlannerDates } from '../src/index.ts';

const TODAY = '2026-12-30';

test('the planner covers today and the next four days', () => {
  expect(listPlannerDates(TODAY)).toEqual([
    TODAY,
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

test.each([
  ['2026-12-29', TODAY],
  ['2027-01-01', '2027-01-01'],
  ['2027-01-04', '2027-01-03'],
])('%s is clamped to %s', (date, expectedDate) => {
  expect(clampPlannerDate(date, TODAY)).toBe(expectedDate);
});
