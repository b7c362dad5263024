import { useState } from "react";
import { AccessibilityInfo } from "react-native";

import {
  BILLING_MESSAGES,
  useBillingRequest,
  type BillingOutcome,
  type BillingRequestState,
} from "@/shared/premium/use-billing-request";

import { usePrice, type PriceState } from "./use-price";

interface Checkout extends PriceState, BillingRequestState {
  /** The outcome of the last request, unless another is active. */
  readonly outcome: BillingOutcome | undefined;
}

export function useCheckout(): Checkout {
  const { price, reloadPrice } = usePrice();
  const [lastOutcome, setLastOutcome] = useState<BillingOutcome>();
  const { activeRequest, sendRequest } = useBillingRequest((outcome) => {
    setLastOutcome(outcome);
    AccessibilityInfo.announceForAccessibility(BILLING_MESSAGES[outcome]);
    if (price.status !== "loaded") {
      reloadPrice();
    }
  });
  return {
    price,
    reloadPrice,
    activeRequest,
    sendRequest,
    outcome: activeRequest ? undefined : lastOutcome,
  };
}
