import { type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { type ColorName } from "@/config/design-tokens";
import { formatMoney } from "@/domain/money";
import { sumRemaining, type PerkPeriod } from "@/domain/perk-periods";
import { formatQuantity } from "@/domain/text";
import { IconTile, type IconName } from "@/shared/components/icon";
import { ListRow } from "@/shared/components/list";
import { Row, Surface } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

/** Certificates have no dollar value, so a list of nothing else is counted instead. */
function formatTotal(periods: readonly PerkPeriod[]): string {
  const total = sumRemaining(periods);
  return total === 0 && periods.length > 0
    ? formatQuantity(periods.length, "award")
    : formatMoney(total);
}

interface RecapPanelProps {
  readonly title: string;
  /** The open periods whose total is shown beside `title`. */
  readonly periods: readonly PerkPeriod[];
  readonly totalColor: ColorName;
  readonly children: ReactNode;
}

export function RecapPanel({
  title,
  periods,
  totalColor,
  children,
}: RecapPanelProps): ReactElement {
  const total = formatTotal(periods);
  return (
    <Surface paddingHorizontal="$gutter" paddingTop={12}>
      <View accessible role="heading" aria-label={`${title}: ${total}`}>
        <Row columnGap={12} flexWrap="wrap" justifyContent="space-between">
          <Text variant="overline" flexShrink={1}>
            {title}
          </Text>
          <Text variant="moneyLarge" fontSize={22} color={`$${totalColor}`}>
            {total}
          </Text>
        </Row>
      </View>
      {children}
    </Surface>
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
