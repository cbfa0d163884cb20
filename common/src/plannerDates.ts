import { addDays } from './time.ts';

/** Today is day 1. */
export const PLANNER_DAY_COUNT = 5;

/** The `YYYY-MM-DD` dates that the planner covers. */
export function listPlannerDates(today: string): string[] {
  return Array.from({ length: PLANNER_DAY_COUNT }, (_, dayOffset) => addDays(today, dayOffset));
}

/** The planner date that is nearest to `date`. */
export function clampPlannerDate(date: string, today: string): string {
  const lastDate = addDays(today, PLANNER_DAY_COUNT - 1);
  if (date < today) {
    return today;
  }
  return date > lastDate ? lastDate : date;
}
