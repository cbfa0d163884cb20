import { z } from 'zod';

export const productSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** Formatted for display, as a store sends it. */
  price: z.string(),
  period: z.enum(['month', 'year']),
});
export type StoreProduct = z.infer<typeof productSchema>;

/** The response of `GET /dev/store/products`. */
export const productListSchema = z.object({ products: z.array(productSchema) });

export const outcomeSchema = z.enum(['success', 'cancel', 'failure']);
export type StoreOutcome = z.infer<typeof outcomeSchema>;

/** The response of `GET /dev/store/proof`. `proof` is null without an active subscription. */
export const activeProofSchema = z.object({ proof: z.string().nullable() });

/** The response of `POST /dev/store/purchase` and `POST /dev/store/restore`. */
export const storeResultSchema = activeProofSchema.extend({ outcome: outcomeSchema });
export type StoreResult = z.infer<typeof storeResultSchema>;
