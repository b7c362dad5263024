import { memo, type ReactElement } from "react";

import { useToday, useWallet } from "@/core/store/hooks";
import { formatShortDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { getExpiringTotal } from "@/domain/next-deadline";
import { summarizeWallet } from "@/domain/wallet-summary";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

import { TotalTile } from "./total-tile";

/** Reads the wallet itself, so that a claim reaches the totals before the list around them. */
export const WalletTotals = memo(function WalletTotals(): ReactElement {
  const wallet = useWallet();
  const today = useToday();
  const { totals } = summarizeWallet(wallet, today);
  const { amount, deadline } = getExpiringTotal(wallet, today);
  return (
    <Column gap={6} paddingHorizontal="$gutter" paddingBottom="$gutter">
      <Row columnGap={10} marginTop={-4} alignItems="baseline" flexWrap="wrap">
        <Text variant="moneyHero" color="primary">
          {formatMoney(amount)}
        </Text>
        <Text color="muted">
          {amount > 0 ? `to use by ${formatShortDate(deadline, today)}` : "left to use right now"}
        </Text>
      </Row>
      <Text variant="overline">Claimed so far</Text>
      <Row gap={8} flexWrap="wrap" alignItems="stretch">
        <TotalTile label="Month" total={totals.month} />
        <TotalTile label="Quarter" total={totals.quarter} />
        <TotalTile label="Year" total={totals.year} />
      </Row>
    </Column>
  );
});
