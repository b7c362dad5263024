import { type RestoreOutcome } from "@/core/services/entitlements";
import { useServices } from "@/core/services/services";
import { useExclusiveTask } from "@/shared/tasks/use-exclusive-task";

type BillingRequest = "purchase" | "restore";

export type BillingOutcome = RestoreOutcome | "unreachable";

export const BILLING_MESSAGES: Record<BillingOutcome, string> = {
  succeeded: "Premium is unlocked",
  cancelled: "Canceled. You weren’t charged.",
  declined: "The store declined it. Check your payment method.",
  pending: "Waiting for approval. Premium turns on once the store confirms it.",
  "nothing-to-restore": "No active subscription found on this store account.",
  unreachable: "Can’t reach the store. Check your connection and try again.",
};

export interface BillingRequestState {
  readonly activeRequest: BillingRequest | undefined;
  readonly sendRequest: (request: BillingRequest) => void;
}

/**
 * Sends one request to the store at a time and passes its outcome to `onOutcome`. The entitlement
 * itself reaches the wallet through `Entitlements.subscribe`, also after the caller unmounts.
 */
export function useBillingRequest(
  onOutcome: (outcome: BillingOutcome) => void,
): BillingRequestState {
  const { entitlements } = useServices();
  const { activeTask, runTask } = useExclusiveTask<BillingRequest>();

  function sendRequest(request: BillingRequest): void {
    runTask(request, () => entitlements[request]().then(onOutcome, () => onOutcome("unreachable")));
  }

  return { activeRequest: activeTask, sendRequest };
}
