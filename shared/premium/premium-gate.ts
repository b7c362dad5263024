import { useNavigation } from "@react-navigation/native";

import { type PaywallReason } from "@/core/navigation/routes";
import { useWalletStore } from "@/core/store/hooks";
import { isPremium } from "@/domain/free-tier";
import { hideToast } from "@/shared/feedback/toast-store";

/** Route params must be serializable, so the action that the Paywall interrupted is kept here. */
let interruptedAction: (() => void) | undefined;

/** Returns and forgets the action that the Paywall interrupted. */
export function takeInterruptedAction(): (() => void) | undefined {
  const action = interruptedAction;
  interruptedAction = undefined;
  return action;
}

/**
 * The one way to a premium feature. The returned function runs `action` for a premium user;
 * otherwise it opens the Paywall, which runs `action` after a purchase.
 */
export function useRequirePremium(): (reason: PaywallReason, action?: () => void) => void {
  const navigation = useNavigation();
  const store = useWalletStore();
  return (reason, action) => {
    // Read at call time, because an interrupted action holds this function from before the purchase.
    if (isPremium(store.getState().wallet)) {
      action?.();
    } else {
      interruptedAction = action;
      // A toast would cover the Paywall's buttons.
      hideToast();
      navigation.navigate("Paywall", reason);
    }
  };
}
