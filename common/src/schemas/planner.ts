import { z } from 'zod';
import { localTimeSchema, verdictSchema } from './fields.ts';
import { networkSummarySchema } from './network.ts';

export const bestWindowSchema = z.object({
  startTime: localTimeSchema,
  /** The end of the window's last hour. */
  endTime: localTimeSchema,
  verdict: verdictSchema,
});
export type BestWindow = z.infer<typeof bestWindowSchema>;

export const plannedNetworkSchema = networkSummarySchema.extend({
  bestWindow: bestWindowSchema.nullable(),
  /** The verdict of `bestWindow`, else of the day's mean score. Null with no estimate. */
  dayVerdict: verdictSchema.nullable(),
});
export type PlannedNetwork = z.infer<typeof plannedNetworkSchema>;

/** The response of `GET /planner` and `GET /roundup`, best network first. */
export const dayPlanSchema = z.object({
  date: z.iso.date(),
  networks: z.array(plannedNetworkSchema),
});
export type DayPlan = z.infer<typeof dayPlanSchema>;
