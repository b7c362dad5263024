import { type ReactElement } from "react";

import { useWallet } from "@/core/store/hooks";
import { FREE_PLAN_MESSAGE, getReadOnlyCardIds } from "@/domain/free-tier";
import { formatQuantity } from "@/domain/text";
import { Banner } from "@/shared/components/banner";
import { Column } from "@/shared/components/stack";
import { useRequirePremium } from "@/shared/premium/premium-gate";
import { RemindersOffBanner } from "@/shared/reminders/reminders-off-banner";

export function WalletBanners(): ReactElement | null {
  const wallet = useWallet("deferred");
  const requirePremium = useRequirePremium();
  const readOnlyCount = getReadOnlyCardIds(wallet).size;
  if (wallet.settings.notificationsGranted && readOnlyCount === 0) {
    return null;
  }
  return (
    <Column gap={8} marginTop="$gutter">
      <RemindersOffBanner />
      {readOnlyCount > 0 && (
        <Banner
          tone="primary"
          icon="lock-outline"
          title={`${formatQuantity(readOnlyCount, "card")} ${readOnlyCount === 1 ? "is" : "are"} read-only`}
          description={`${FREE_PLAN_MESSAGE} Premium unlocks the rest.`}
          onPress={() => requirePremium({ feature: "read-only" })}
        />
      )}
    </Column>
  );
}
