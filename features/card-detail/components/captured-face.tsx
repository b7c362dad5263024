import { type ReactElement } from "react";
import { View } from "react-native";

import { useToday } from "@/core/store/hooks";
import { formatShortDate, getLaterDate } from "@/domain/dates";
import { formatCount, formatMoney } from "@/domain/money";
import { type CardSummary } from "@/domain/wallet-summary";
import { CardFace } from "@/shared/cards/card-face";
import { ProgressBar } from "@/shared/components/progress-bar";
import { Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

export function CapturedFace({ summary }: { readonly summary: CardSummary }): ReactElement {
  const today = useToday();
  const { card, captured, fee, feeYear } = summary;
  const { issuer, name, faceColor } = card.product;
  const timeSpan = card.closedOn
    ? "in its last fee year"
    : `since ${formatShortDate(getLaterDate(feeYear.start, card.openedAt), today)}`;
  return (
    <CardFace
      faceColor={faceColor}
      overline={card.lastDigits ? `${issuer} ··${card.lastDigits}` : issuer}
      title={name}
    >
      <View accessible role="img" aria-label={`${formatMoney(captured)} captured ${timeSpan}`}>
        <Text variant="caption" color="text">
          Captured {timeSpan}
        </Text>
        <Row columnGap={10} marginBottom={4} flexWrap="wrap" alignItems="baseline">
          <Text variant="moneyLarge" fontSize={32} lineHeight={42}>
            {formatMoney(captured)}
          </Text>
          {fee > 0 && (
            <>
              <Text variant="money" flexGrow={1}>
                / {formatMoney(fee)}
              </Text>
              <Text variant="label">{formatCount(Math.floor((captured * 100) / fee))}%</Text>
            </>
          )}
        </Row>
        {fee > 0 && <ProgressBar value={captured} max={fee} color="text" />}
      </View>
    </CardFace>
  );
}
