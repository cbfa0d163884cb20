import { z } from 'zod';
import { tokenSchema } from './fields.ts';

export const entitlementSchema = z.object({
  pro: z.boolean(),
  /** In the past after a lapse, and null if the installation never had Pro. */
  expiresAt: z.iso.datetime().nullable(),
  lastCheckedAt: z.iso.datetime(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** The body of `POST /entitlement`. Only the store's PurchaseVerifier interprets `proof`. */
export const purchaseProofSchema = z.object({ proof: tokenSchema });
