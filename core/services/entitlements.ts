export type Entitlement = "free" | "premium";

/** `pending` awaits an approval or a delayed payment, which `subscribe` reports later. */
export type PurchaseOutcome = "succeeded" | "cancelled" | "declined" | "pending";

export type RestoreOutcome = PurchaseOutcome | "nothing-to-restore";

export type EntitlementListener = (entitlement: Entitlement) => void;

/** The yearly Premium subscription. Each promise rejects when the store is unreachable. */
export interface Entitlements {
  /** A rejection is not a downgrade: the caller keeps the stored entitlement. */
  getEntitlement(): Promise<Entitlement>;
  /** Returns the yearly price as the store formats it, such as "$19.99". */
  getPrice(): Promise<string>;
  /** Notifies listeners before resolving with `succeeded`. */
  purchase(): Promise<PurchaseOutcome>;
  /** Notifies listeners before resolving with `succeeded`. May prompt for a store sign-in. */
  restore(): Promise<RestoreOutcome>;
  /**
   * Returns the function that unsubscribes `listener`. The stores send no event on expiry, so
   * call `getEntitlement` on each foreground too.
   */
  subscribe(listener: EntitlementListener): () => void;
  /** Opens the store's page for changing or cancelling the subscription. */
  openManagement(): Promise<void>;
}
