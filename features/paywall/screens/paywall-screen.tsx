import { type ReactElement } from "react";

import { type StackScreenProps } from "@/core/navigation/routes";
import { useToday } from "@/core/store/hooks";
import { IconButton } from "@/shared/components/button";
import { Span, Text } from "@/shared/components/text";
import { HeroPage } from "@/shared/layout/hero-page";
import { useWidthClass } from "@/shared/layout/width-class";
import { PremiumBadge } from "@/shared/premium/premium-badge";

import { BenefitList } from "../components/benefit-list";
import { CheckoutActions } from "../components/checkout-actions";
import { useResumeOnPremium } from "../hooks/use-resume-on-premium";
import { describeReason } from "../model/reason-text";

export function PaywallScreen({ navigation, route }: StackScreenProps<"Paywall">): ReactElement {
  const today = useToday();
  const isRegularWidth = useWidthClass() === "regular";
  useResumeOnPremium();
  return (
    <HeroPage
      header={
        <>
          <PremiumBadge />
          <IconButton icon="close" label="Close" onPress={navigation.goBack} />
        </>
      }
      actions={<CheckoutActions />}
    >
      <Text
        role="heading"
        variant={isRegularWidth ? "display" : "headline"}
        marginTop={isRegularWidth ? 20 : 0}
      >
        Room for every{"\n"}card <Span color="primary">you carry.</Span>
      </Text>
      <Text color="muted" marginTop={8} marginBottom={isRegularWidth ? 28 : 16}>
        {describeReason(route.params, today)}
      </Text>
      <BenefitList />
    </HeroPage>
  );
}
