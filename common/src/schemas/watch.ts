import { z } from 'zod';
import { networkIdSchema, verdictSchema } from './fields.ts';
import { conditionsSchema, networkSchema } from './network.ts';

export const alertFlagsSchema = z.object({
  readyAlert: z.boolean(),
  primeAlert: z.boolean(),
  rainWarning: z.boolean(),
});
export type AlertFlags = z.infer<typeof alertFlagsSchema>;

/** The body of `PUT /watches/:networkId`. */
export const watchUpdateSchema = alertFlagsSchema.extend({
  /** Omit it to change nothing. On the free tier, `false` selects the one active watch. */
  muted: z.boolean().optional(),
});
export type WatchUpdate = z.infer<typeof watchUpdateSchema>;

export const watchSchema = alertFlagsSchema.extend({
  networkId: networkIdSchema,
  createdAt: z.iso.datetime(),
  lastNotifiedVerdict: verdictSchema.nullable(),
  muted: z.boolean(),
});
export type Watch = z.infer<typeof watchSchema>;

export const watchSummarySchema = watchSchema.extend({
  network: networkSchema,
  conditions: conditionsSchema.nullable(),
});
export type WatchSummary = z.infer<typeof watchSummarySchema>;

export const watchListSchema = z.object({
  /** Oldest first. */
  watches: z.array(watchSummarySchema),
  /** The watch that was selected to stay active since Pro last lapsed. Null on Pro. */
  selectedNetworkId: networkIdSchema.nullable(),
});
export type WatchList = z.infer<typeof watchListSchema>;
