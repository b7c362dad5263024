import { type ReactElement } from "react";

import { type StackScreenProps } from "@/core/navigation/routes";
import { useToday } from "@/core/store/hooks";
import { LIMITS } from "@/domain/limits";
import { IconButton } from "@/shared/components/button";
import { Icon } from "@/shared/components/icon";
import { IconList, type IconListItem } from "@/shared/components/icon-list";
import { Row } from "@/shared/components/stack";
import { Span, Text } from "@/shared/components/text";
import { HeroPage } from "@/shared/layout/hero-page";
import { useWidthClass } from "@/shared/layout/width-class";

import { CheckoutActions } from "../components/checkout-actions";
import { useResumeOnPremium } from "../hooks/use-resume-on-premium";
import { describeReason } from "../reason-text";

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
    description: `From 1 to ${LIMITS.reminderDays} days ahead, per credit.`,
  },
  {
    icon: "account-multiple-outline",
    title: "Household",
    description: "A partner’s cards beside your own.",
  },
];

function PremiumBadge(): ReactElement {
  return (
    <Row
      gap={4}
      paddingHorizontal={10}
      paddingVertical={4}
      borderRadius="$pill"
      backgroundColor="$primary"
    >
      <Icon name="star-four-points" size={13} color="onPrimary" />
      <Text variant="overline" color="$onPrimary">
        Premium
      </Text>
    </Row>
  );
}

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
        Room for every{"\n"}card <Span color="$primary">you carry.</Span>
      </Text>
      <Text color="$muted" marginTop={8} marginBottom={isRegularWidth ? 28 : 16}>
        {describeReason(route.params, today)}
      </Text>
      <IconList items={BENEFITS} />
    </HeroPage>
  );
}
