import { type ReactElement } from "react";

import { Banner } from "@/shared/components/banner";
import { Button, TextButton } from "@/shared/components/button";
import { type IconName } from "@/shared/components/icon";
import { Column } from "@/shared/components/stack";
import { BILLING_MESSAGES, type BillingOutcome } from "@/shared/premium/use-billing-request";
import { type Tone } from "@/shared/theme/tones";

import { SubscriptionTerms } from "./subscription-terms";
import { useCheckout } from "../hooks/use-checkout";

const OUTCOME_STYLES: Record<BillingOutcome, { readonly tone: Tone; readonly icon: IconName }> = {
  succeeded: { tone: "success", icon: "check-circle-outline" },
  cancelled: { tone: "warning", icon: "information-outline" },
  declined: { tone: "danger", icon: "credit-card-off-outline" },
  pending: { tone: "success", icon: "clock-outline" },
  "nothing-to-restore": { tone: "warning", icon: "information-outline" },
  unreachable: { tone: "danger", icon: "wifi-off" },
};

export function CheckoutActions(): ReactElement {
  const { price, reloadPrice, activeRequest, sendRequest, outcome } = useCheckout();
  const isBusy = activeRequest !== undefined;
  return (
    <>
      <Column gap={12}>
        {outcome && <Banner {...OUTCOME_STYLES[outcome]} title={BILLING_MESSAGES[outcome]} />}
        {!outcome && price.status === "unavailable" && (
          <Banner
            tone="warning"
            icon="refresh"
            title="Couldn’t load the price. Try again."
            onPress={reloadPrice}
          />
        )}
        <Button
          label={price.status === "loaded" ? `Buy Premium · ${price.text}/year` : "Buy Premium"}
          isLoading={isBusy}
          onPress={() => sendRequest("purchase")}
        />
      </Column>
      <TextButton
        label={activeRequest === "restore" ? "Restoring…" : "Restore purchases"}
        color="text"
        isDisabled={isBusy}
        onPress={() => sendRequest("restore")}
      />
      <SubscriptionTerms price={price} />
    </>
  );
}
