import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";

import { addDays, formatFullDate, formatMonthName } from "@/domain/dates";
import { getRegularFee } from "@/domain/fee-entry";
import { formatMoney } from "@/domain/money";
import { type CardSummary } from "@/domain/wallet-summary";
import { CardThumbnail } from "@/shared/cards/card-face";
import { describeZeroFee } from "@/shared/cards/outlook-text";
import { ProgressBar } from "@/shared/components/progress-bar";
import { Column, Row } from "@/shared/components/stack";
import { Span, Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";

function describeProgress(summary: CardSummary): string {
  const { card, fee, net } = summary;
  if (fee === 0) {
    return describeZeroFee(summary);
  }
  if (net >= 0) {
    return "Fee covered";
  }
  return `${formatMoney(-net)} ${card.closedOn ? "short" : "to break even"}`;
}

function describeStatus({ card, feeYear }: CardSummary): string | undefined {
  if (card.closedOn) {
    return `closed ${formatFullDate(card.closedOn)}`;
  }
  if (card.isReadOnly) {
    return "read-only";
  }
  return card.anniversaryMonth && getRegularFee(card, feeYear.start) > 0
    ? `renews in ${formatMonthName(addDays(feeYear.end, 1))}`
    : undefined;
}

export function CardRow({ summary }: { readonly summary: CardSummary }): ReactElement {
  const navigation = useNavigation();
  const { card, captured, fee } = summary;
  const isCovered = fee > 0 && summary.verdict === "keep";
  const progress = describeProgress(summary);
  const status = describeStatus(summary);
  const spokenParts = [
    card.label,
    `${formatMoney(captured)} captured of ${formatMoney(fee)} fee`,
    progress,
    status,
  ];
  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("CardDetail", { userCardId: card.id })}
    >
      <Row gap={12} paddingHorizontal={14} paddingVertical={12}>
        <CardThumbnail faceColor={card.product.faceColor} />
        <Column flex={1} gap={5}>
          <Row columnGap={8} flexWrap="wrap" justifyContent="space-between">
            <Text variant="label" flexShrink={1}>
              {card.name}
            </Text>
            <Text variant="money" fontSize={14}>
              {formatMoney(captured)}
              {fee > 0 && <Span color="muted"> / {formatMoney(fee)}</Span>}
            </Text>
          </Row>
          {fee > 0 && (
            <ProgressBar value={captured} max={fee} color={isCovered ? "success" : "primary"} />
          )}
          <Text variant="footnote">
            {isCovered ? (
              <Span font="semibold" color="success">
                {progress}
              </Span>
            ) : (
              progress
            )}
            {status && ` · ${status}`}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}
