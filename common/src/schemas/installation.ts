import { z } from 'zod';
import { CLOCK_FORMATS } from '../formatTime.ts';
import { UNIT_SYSTEMS } from '../units.ts';
import { coordinatesSchema, radiusKmSchema, tokenSchema } from './fields.ts';
import { alertFlagsSchema } from './watch.ts';

/** The body of `PUT /installation`. */
export const installationSettingsSchema = z.object({
  pushToken: tokenSchema.nullable(),
  /** An IANA name, such as `America/Denver`. The server checks it against its zone data. */
  timeZone: z.string(),
  units: z.enum(UNIT_SYSTEMS),
  clock: z.enum(CLOCK_FORMATS),
  /** An alert is sent only if its flag is on both here and on the watch. */
  enabledAlerts: alertFlagsSchema,
  roundupEnabled: z.boolean(),
  /** Null without a location, which limits the roundup to watched networks. */
  roundupArea: coordinatesSchema.extend({ radius: radiusKmSchema }).nullable(),
});
export type InstallationSettings = z.infer<typeof installationSettingsSchema>;
