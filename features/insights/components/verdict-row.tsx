import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";

import { useToday } from "@/core/store/hooks";
import { formatSignedMoney } from "@/domain/money";
import { getRenewalOutlook } from "@/domain/renewal-outlook";
import { type CardSummary } from "@/domain/wallet-summary";
import { CardThumbnail } from "@/shared/cards/card-face";
import { VerdictBadge } from "@/shared/cards/verdict-badge";
import { Column, Row } from "@/shared/components/stack";
import { Span, Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { useWidthClass } from "@/shared/layout/width-class";

import { listOutlookLines } from "../model/verdict-text";

/** The thumbnail's width plus the gap after it. */
const TITLE_OFFSET = 64;

export function VerdictRow({ summary }: { readonly summary: CardSummary }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const isRegularWidth = useWidthClass() === "regular";
  const { card, fee, net } = summary;
  const outlook = getRenewalOutlook(summary, today);
  const outlookLines = listOutlookLines(summary, outlook, today);
  const badge = !card.closedOn && (
    <VerdictBadge summary={summary} isProvisional={outlook.isVerdictProvisional} />
  );
  return (
    <Touchable onPress={() => navigation.navigate("CardDetail", { userCardId: card.id })}>
      <Column gap={4} paddingHorizontal={14} paddingVertical={12}>
        <Row gap={12} alignItems="flex-start">
          <CardThumbnail faceColor={card.product.faceColor} />
          <Column flex={1} gap={isRegularWidth ? 0 : 3}>
            <Text variant="label">{card.label}</Text>
            <Row columnGap={6} rowGap={4} flexWrap="wrap" justifyContent="space-between">
              <Text variant="caption" flexShrink={1}>
                <Span font="mono" color="text">
                  {formatSignedMoney(net)}
                </Span>{" "}
                {fee > 0 ? "after fee" : "captured"}
              </Text>
              {!isRegularWidth && badge}
            </Row>
          </Column>
          {isRegularWidth && badge}
        </Row>
        {outlookLines.length > 0 && (
          <Column gap={1} paddingLeft={isRegularWidth ? TITLE_OFFSET : 0}>
            {outlookLines.map((line) => (
              <Text key={line} variant="footnote">
                {line}
              </Text>
            ))}
          </Column>
        )}
      </Column>
    </Touchable>
  );
}
