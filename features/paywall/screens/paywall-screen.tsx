import { type ReactElement } from "react";

import { type StackScreenProps } from "@/core/navigation/routes";
import { useToday } from "@/core/store/hooks";
import { LIMITS } from "@/domain/limits";
import { IconButton } from "@/shared/components/button";
import { IconList, type IconListItem } from "@/shared/components/icon-list";
import { Span, Text } from "@/shared/components/text";
import { HeroPage } from "@/shared/layout/hero-page";
import { useWidthClass } from "@/shared/layout/width-class";
import { PremiumBadge } from "@/shared/premium/premium-badge";

import { CheckoutActions } from "../components/checkout-actions";
import { useResumeOnPremium } from "../hooks/use-resume-on-premium";
import { describeReason } from "../model/reason-text";

const BENEFITS: readonly IconListItem[] = [
  {
    icon: "credit-card-multiple-outline",
    title: "Unlimited cards",
    description: "Your whole wallet, in one place.",
  },
  { icon: "chart-box-outline", title: "Insights", description: "See which cards earn their fee." },
  {
    icon: "bell-ring-outline",
    title: "Reminders on your schedule",
    description: `1 to ${LIMITS.reminderDays} days ahead, per credit.`,
  },
  {
    icon: "account-multiple-outline",
    title: "Household",
    description: "A partner’s cards beside your own.",
  },
];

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
      <IconList items={BENEFITS} />
    </HeroPage>
  );
}
