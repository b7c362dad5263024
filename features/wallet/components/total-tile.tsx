import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/config/design-tokens";
import { formatMoney } from "@/domain/money";
import { type Total } from "@/domain/wallet-summary";
import { ProgressBar } from "@/shared/components/progress-bar";
import { Text } from "@/shared/components/text";
import { useWidthClass } from "@/shared/layout/width-class";
import { useColor } from "@/shared/theme/use-color";

interface TotalTileProps {
  readonly label: string;
  readonly total: Total;
}

/** Takes a third of its row, or more when its amount needs it. */
export function TotalTile({ label, total: { claimed, remaining } }: TotalTileProps): ReactElement {
  const isNarrow = useWidthClass() === "narrow";
  const backgroundColor = useColor("surface");
  const borderColor = useColor("border");
  return (
    <View
      accessible
      role="summary"
      aria-label={`${label}: ${formatMoney(claimed)} claimed, ${formatMoney(remaining)} left`}
      style={[styles.tile, isNarrow && styles.narrowTile, { backgroundColor, borderColor }]}
    >
      <Text variant="footnote">{label}</Text>
      <Text variant="moneyMedium" fontSize={isNarrow ? 14 : 17} marginTop={-2}>
        {formatMoney(claimed)}
      </Text>
      <ProgressBar value={claimed} max={claimed + remaining} height={4} />
      <Text variant="footnote" fontSize={isNarrow ? 11 : 12}>
        {formatMoney(remaining)} left
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: "31%",
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 11,
    borderWidth: 1,
    borderRadius: RADII.panel,
  },
  narrowTile: { minWidth: "28%", paddingHorizontal: 7 },
});
