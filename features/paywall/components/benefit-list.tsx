import { type ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { LIMITS } from "@/domain/limits";
import { Icon } from "@/shared/components/icon";
import { IconList, type IconListItem } from "@/shared/components/icon-list";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

/** In a shorter window the descriptions would push a benefit out of view. */
const MIN_DESCRIBED_HEIGHT = 700;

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

export function BenefitList(): ReactElement {
  if (useWindowDimensions().height >= MIN_DESCRIBED_HEIGHT) {
    return <IconList items={BENEFITS} />;
  }
  return (
    <Column gap={14}>
      {BENEFITS.map(({ icon, title }) => (
        <Row key={title} gap={12}>
          <Icon name={icon} size={22} color="primary" />
          <Text variant="label" flex={1}>
            {title}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
