import { type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { type ColorName } from "@/config/design-tokens";
import { formatMoney } from "@/domain/money";
import { sumRemaining, type PerkPeriod } from "@/domain/perk-periods";
import { formatQuantity } from "@/domain/text";
import { IconTile, type IconName } from "@/shared/components/icon";
import { ListRow } from "@/shared/components/list";
import { Column, Row, Surface } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { useWidthClass } from "@/shared/layout/width-class";

/** Certificates have no dollar value, so a list of nothing else is counted instead. */
function formatTotal(periods: readonly PerkPeriod[]): string {
  const total = sumRemaining(periods);
  return total === 0 && periods.length > 0
    ? formatQuantity(periods.length, "award")
    : formatMoney(total);
}

interface RecapPanelProps {
  readonly title: string;
  readonly caption: string;
  /** The open periods whose total is shown beside `title`. */
  readonly periods: readonly PerkPeriod[];
  readonly totalColor: ColorName;
  readonly children: ReactNode;
}

export function RecapPanel({
  title,
  caption,
  periods,
  totalColor,
  children,
}: RecapPanelProps): ReactElement {
  const total = formatTotal(periods);
  return (
    <Surface paddingHorizontal="$gutter" paddingTop={12}>
      <View accessible role="heading" aria-label={`${title}: ${total}`} accessibilityHint={caption}>
        <Row columnGap={12} marginBottom={6} flexWrap="wrap" justifyContent="space-between">
          <Column flexShrink={1}>
            <Text variant="overline">{title}</Text>
            <Text variant="caption">{caption}</Text>
          </Column>
          <Text variant="moneyLarge" fontSize={22} color={totalColor}>
            {total}
          </Text>
        </Row>
      </View>
      {children}
    </Surface>
  );
}

interface RecapRowProps {
  readonly title: string;
  readonly subtitle: string;
  /** Shown at the right edge: an amount or a button. */
  readonly children: ReactNode;
}

export function RecapRow({ title, subtitle, children }: RecapRowProps): ReactElement {
  const isStacked = useWidthClass() === "stacked";
  return (
    <Row columnGap={10} rowGap={4} paddingVertical={4} flexWrap="wrap">
      <Column flex={1} minWidth={isStacked ? "100%" : "50%"}>
        <Text>{title}</Text>
        <Text variant="footnote">{subtitle}</Text>
      </Column>
      {children}
    </Row>
  );
}

interface EmptyPanelProps {
  readonly icon: IconName;
  readonly title: string;
  readonly description: string;
}

export function EmptyPanel({ icon, title, description }: EmptyPanelProps): ReactElement {
  return (
    <Surface paddingVertical={6}>
      <ListRow leading={<IconTile name={icon} />} title={title} subtitle={description} />
    </Surface>
  );
}
