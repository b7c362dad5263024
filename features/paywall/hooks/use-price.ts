import { useCallback, useEffect, useState } from "react";

import { useServices } from "@/core/services/services";
import { subscribeToForeground } from "@/core/store/app-state";

export type Price =
  | { readonly status: "loading" | "unavailable" }
  | { readonly status: "loaded"; readonly text: string };

export interface PriceState {
  readonly price: Price;
  readonly reloadPrice: () => void;
}

/** Loads the store's price. An unavailable price is requested again on each foreground. */
export function usePrice(): PriceState {
  const { entitlements } = useServices();
  const [price, setPrice] = useState<Price>({ status: "loading" });
  const reloadPrice = useCallback(() => setPrice({ status: "loading" }), []);

  useEffect(() => {
    if (price.status === "loading") {
      entitlements.getPrice().then(
        (text) => setPrice({ status: "loaded", text }),
        () => setPrice({ status: "unavailable" }),
      );
    }
  }, [entitlements, price.status]);

  useEffect(
    () => (price.status === "unavailable" ? subscribeToForeground(reloadPrice) : undefined),
    [price.status, reloadPrice],
  );

  return { price, reloadPrice };
}
