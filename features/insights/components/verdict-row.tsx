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

import { listOutlookLines } from "../verdict-text";

export function VerdictRow({ summary }: { readonly summary: CardSummary }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const isStacked = useWidthClass() === "stacked";
  const { card, fee, net } = summary;
  const outlook = getRenewalOutlook(summary, today);
  const outlookLines = listOutlookLines(summary, outlook, today);
  return (
    <Touchable onPress={() => navigation.navigate("CardDetail", { userCardId: card.id })}>
      <Column gap={6} paddingHorizontal={14} paddingVertical={12}>
        <Row columnGap={12} rowGap={6} flexWrap="wrap">
          <CardThumbnail faceColor={card.product.faceColor} />
          <Column flex={1} minWidth={isStacked ? "70%" : "30%"}>
            <Text variant="label">{card.label}</Text>
            <Text variant="caption">
              <Span fontFamily="$mono">{formatSignedMoney(net)}</Span>{" "}
              {fee > 0 ? "after fee" : "captured"}
            </Text>
          </Column>
          {!card.closedOn && (
            <VerdictBadge result={summary} isProvisional={outlook.isVerdictProvisional} />
          )}
        </Row>
        {outlookLines.length > 0 && (
          <Column gap={1}>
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
