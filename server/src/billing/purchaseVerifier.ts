export type Verification =
  /** `expiresAtMs` is the end of the last paid period, which is in the past after a lapse. */
  | { status: 'valid'; expiresAtMs: number }
  /** The store never issued the proof, or has revoked it. */
  | { status: 'invalid' }
  /** The server has no store to ask. */
  | { status: 'unavailable' };

export interface PurchaseVerifier {
  /** Asks the store for the subscription's current state. Rejects if the store is unreachable. */
  verifyProof(proof: string): Promise<Verification>;
}

/** The verifier of a server with no store adapter. It never grants Pro. */
export const unavailablePurchaseVerifier: PurchaseVerifier = {
  verifyProof: async () => ({ status: 'unavailable' }),
};
