export interface Product {
  id: string;
  title: string;
  /** Formatted by the store, in the account's currency. */
  price: string;
  period: 'month' | 'year';
}

export interface PurchaseResult {
  outcome: 'success' | 'cancel' | 'failure' | 'unavailable';
  /** Identifies the active subscription to the server. Null if there is none. */
  proof: string | null;
}

/** The app store's billing. It only supplies proofs: the server decides who has Pro. */
export interface BillingService {
  /** Empty if purchases are unavailable. */
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** May prompt for the store account's password. */
  restore(): Promise<PurchaseResult>;
  /** The proof of the store account's active subscription, or null. Never prompts. */
  entitlement(): Promise<string | null>;
}
