import { type ReactElement } from "react";
import { View } from "react-native";

import { formatMoney } from "@/domain/money";
import { type Total } from "@/domain/wallet-summary";
import { ProgressBar } from "@/shared/components/progress-bar";
import { Surface } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { useWidthClass } from "@/shared/layout/width-class";

interface TotalTileProps {
  readonly label: string;
  readonly total: Total;
}

/** Takes a third of its row, or more when its amount needs it. */
export function TotalTile({ label, total: { claimed, remaining } }: TotalTileProps): ReactElement {
  const isNarrow = useWidthClass() === "narrow";
  return (
    <View
      accessible
      role="summary"
      aria-label={`${label}: ${formatMoney(claimed)} claimed, ${formatMoney(remaining)} left`}
      style={{ flexGrow: 1, minWidth: isNarrow ? "28%" : "31%" }}
    >
      <Surface gap={4} paddingHorizontal={isNarrow ? 7 : 10} paddingVertical={11}>
        <Text variant="footnote">{label}</Text>
        <Text variant="moneyMedium" fontSize={isNarrow ? 14 : 17} marginTop={-2}>
          {formatMoney(claimed)}
        </Text>
        <ProgressBar value={claimed} max={claimed + remaining} height={4} />
        <Text variant="footnote" fontSize={isNarrow ? 11 : 12}>
          {formatMoney(remaining)} left
        </Text>
      </Surface>
    </View>
  );
}
