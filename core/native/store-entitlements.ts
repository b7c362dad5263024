import type {
  Entitlement,
  EntitlementListener,
  Entitlements,
  RestoreOutcome,
} from "@/core/services/entitlements";
import { StoreBilling } from "@/modules/store-billing";

/** The subscription's id in both App Store Connect and Play Console. */
const PRODUCT_ID = "earnback_premium_yearly";

const listeners = new Set<EntitlementListener>();
let grantCount = 0;

async function getEntitlement(): Promise<Entitlement> {
  const initialGrantCount = grantCount;
  const isSubscribed = await StoreBilling.isSubscribed(PRODUCT_ID);
  // Closing the store's sheet foregrounds the app, so a query can overlap a purchase and return
  // the state from before it.
  const wasGrantedDuringQuery = grantCount !== initialGrantCount;
  return isSubscribed || wasGrantedDuringQuery ? "premium" : "free";
}

function grantOnSuccess(outcome: RestoreOutcome): void {
  if (outcome === "succeeded") {
    grantCount += 1;
    listeners.forEach((listener) => listener("premium"));
  }
}

function subscribe(listener: EntitlementListener): () => void {
  listeners.add(listener);
  const subscription = StoreBilling.addListener("onPurchasesChanged", async () => {
    try {
      const entitlement = await getEntitlement();
      if (listeners.has(listener)) {
        listener(entitlement);
      }
    } catch (error) {
      console.warn("The entitlement query after onPurchasesChanged failed.", error);
    }
  });
  return () => {
    listeners.delete(listener);
    subscription.remove();
  };
}

export const storeEntitlements: Entitlements = {
  getEntitlement,
  getPrice: () => StoreBilling.getPrice(PRODUCT_ID),
  async purchase() {
    const outcome = await StoreBilling.purchase(PRODUCT_ID);
    grantOnSuccess(outcome);
    return outcome;
  },
  async restore() {
    const outcome = await StoreBilling.restore(PRODUCT_ID);
    grantOnSuccess(outcome);
    return outcome;
  },
  subscribe,
  openManagement: () => StoreBilling.openManagement(PRODUCT_ID),
};
