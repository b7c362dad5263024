import { type ReactElement } from "react";

import { useServices } from "@/core/services/services";
import { useIsPremium } from "@/core/store/hooks";
import { Icon, IconTile } from "@/shared/components/icon";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { showToast } from "@/shared/feedback/toast-store";
import { HeroBackground } from "@/shared/layout/hero-background";
import { useRequirePremium } from "@/shared/premium/premium-gate";
import { BILLING_MESSAGES } from "@/shared/premium/use-billing-request";
import { HeroTheme } from "@/shared/theme/hero-theme";

/** Opens the Paywall for a free user, and the store's subscription page for a premium one. */
export function PremiumCard(): ReactElement {
  const { entitlements } = useServices();
  const isPremium = useIsPremium();
  const requirePremium = useRequirePremium();

  function openManagement(): void {
    entitlements
      .openManagement()
      .catch(() => showToast({ kind: "error", message: BILLING_MESSAGES.unreachable }));
  }

  return (
    <HeroTheme>
      <Touchable
        onPress={isPremium ? openManagement : () => requirePremium({ feature: "upgrade" })}
      >
        <Column borderRadius="$panel" overflow="hidden">
          <HeroBackground />
          <Row gap={12} padding={14} paddingRight={11}>
            <IconTile name="star-four-points" />
            <Column flex={1}>
              <Text variant="label">{isPremium ? "Premium is on" : "Upgrade to Premium"}</Text>
              <Text variant="caption">
                {isPremium ? "Manage your subscription" : "Unlimited cards, insights and more"}
              </Text>
            </Column>
            <Icon name="chevron-right" />
          </Row>
        </Column>
      </Touchable>
    </HeroTheme>
  );
}
