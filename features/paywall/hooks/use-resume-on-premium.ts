import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useIsPremium } from "@/core/store/hooks";
import { showToast } from "@/shared/feedback/toast-store";
import { takeInterruptedAction } from "@/shared/premium/premium-gate";
import { BILLING_MESSAGES } from "@/shared/premium/use-billing-request";

/**
 * Closes the Paywall and runs the interrupted action once the user is premium, whether by a
 * purchase, a restore or a later approval. Closing the Paywall first discards that action.
 */
export function useResumeOnPremium(): void {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();

  useEffect(() => navigation.addListener("beforeRemove", takeInterruptedAction), [navigation]);

  useEffect(() => {
    if (isPremium && isFocused) {
      const interruptedAction = takeInterruptedAction();
      navigation.goBack();
      showToast({ kind: "success", message: BILLING_MESSAGES.succeeded });
      interruptedAction?.();
    }
  }, [isPremium, isFocused, navigation]);
}
