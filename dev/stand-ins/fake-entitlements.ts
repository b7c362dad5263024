import type {
  Entitlement,
  EntitlementListener,
  Entitlements,
  PurchaseOutcome,
} from "@/core/services/entitlements";

export const BILLING_BEHAVIORS = [
  "succeed",
  "cancel",
  "slow",
  "unreachable",
  "declined",
  "pending",
] as const;

type BillingBehavior = (typeof BILLING_BEHAVIORS)[number];

/** The duration of `purchase` and `restore` under the `slow` behavior. */
export const SLOW_BILLING_DELAY_MS = 3000;

const FAILED_OUTCOMES: Partial<Record<BillingBehavior, PurchaseOutcome>> = {
  cancel: "cancelled",
  declined: "declined",
  pending: "pending",
};

interface FakeEntitlements extends Entitlements {
  setBehavior(behavior: BillingBehavior): void;
  /** Simulates a store event, such as a lapse or an approved pending purchase. */
  setEntitlement(entitlement: Entitlement): void;
  /** Sets whether `restore` finds a subscription that `getEntitlement` does not report yet. */
  setHasEarlierPurchase(hasEarlierPurchase: boolean): void;
}

interface FakeEntitlementsOptions {
  readonly entitlement?: Entitlement;
  readonly behavior?: BillingBehavior;
  readonly hasEarlierPurchase?: boolean;
  /** Called in place of opening the store's subscription page. */
  readonly onOpenManagement?: () => void;
}

export function createFakeEntitlements({
  entitlement = "free",
  behavior = "succeed",
  hasEarlierPurchase = false,
  onOpenManagement,
}: FakeEntitlementsOptions = {}): FakeEntitlements {
  const state = { entitlement, behavior, hasEarlierPurchase };
  const listeners = new Set<EntitlementListener>();

  function setEntitlement(nextEntitlement: Entitlement): void {
    state.entitlement = nextEntitlement;
    listeners.forEach((listener) => listener(nextEntitlement));
  }

  function assertReachable(): void {
    if (state.behavior === "unreachable") {
      throw new Error('Network error: the billing behavior is "unreachable".');
    }
  }

  async function requestOutcome(): Promise<PurchaseOutcome> {
    if (state.behavior === "slow") {
      await new Promise((resolve) => setTimeout(resolve, SLOW_BILLING_DELAY_MS));
    }
    assertReachable();
    return FAILED_OUTCOMES[state.behavior] ?? "succeeded";
  }

  return {
    async getEntitlement() {
      assertReachable();
      return state.entitlement;
    },
    async getPrice() {
      assertReachable();
      return "$19.99";
    },
    async purchase() {
      const outcome = await requestOutcome();
      if (outcome === "succeeded") {
        setEntitlement("premium");
      }
      return outcome;
    },
    async restore() {
      const outcome = await requestOutcome();
      if (outcome !== "succeeded") {
        return outcome;
      }
      if (state.entitlement === "free" && !state.hasEarlierPurchase) {
        return "nothing-to-restore";
      }
      state.hasEarlierPurchase = false;
      setEntitlement("premium");
      return outcome;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    async openManagement() {
      assertReachable();
      onOpenManagement?.();
    },
    setBehavior(nextBehavior) {
      state.behavior = nextBehavior;
    },
    setEntitlement,
    setHasEarlierPurchase(value) {
      state.hasEarlierPurchase = value;
    },
  };
}
