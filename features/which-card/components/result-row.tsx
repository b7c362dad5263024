import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";

import { openPerkSheet } from "@/core/navigation/perk-sheet-store";
import { type CardReturn } from "@/domain/card-ranking";
import { needsEnrollment } from "@/domain/held-cards";
import { formatMoney } from "@/domain/money";
import { type PerkPeriod } from "@/domain/perk-periods";
import { ListRow } from "@/shared/components/list";
import { Text } from "@/shared/components/text";
import { EnrollmentNote } from "@/shared/perks/enrollment-note";
import { PerkIcon } from "@/shared/perks/perk-icon";

import { CardResultRow } from "./card-result-row";
import { type ResultItem } from "../hooks/use-results";
import {
  describeEarnings,
  describeMerchants,
  describeReason,
  formatPercent,
  listDetails,
} from "../model/return-labels";

function ApplicableCreditRow({ credit }: { readonly credit: PerkPeriod }): ReactElement {
  const { card, perk, remaining } = credit;
  const { minimumPurchase, title } = perk.terms;
  const conditions = [
    describeMerchants(credit),
    minimumPurchase && `${formatMoney(minimumPurchase)} minimum`,
  ].filter(Boolean);
  return (
    <ListRow
      leading={<PerkIcon terms={perk.terms} />}
      title={title}
      subtitle={
        <>
          {card.label}
          {needsEnrollment(perk) && <EnrollmentNote />}
          {conditions.length > 0 && `\n${conditions.join(" · ")}`}
        </>
      }
      trailing={
        <>
          <Text variant="money">{formatMoney(remaining)}</Text>
          <Text variant="footnote">left</Text>
        </>
      }
      onPress={() => openPerkSheet(perk.key)}
    />
  );
}

interface ResultRowProps {
  readonly item: ResultItem;
  readonly onOpenReturn: (row: CardReturn) => void;
}

export function ResultRow({ item, onOpenReturn }: ResultRowProps): ReactElement {
  const navigation = useNavigation();
  if (item.type === "credit") {
    return <ApplicableCreditRow credit={item.credit} />;
  }
  if (item.type === "earnings") {
    const { earnings } = item;
    return (
      <CardResultRow
        earnings={earnings}
        figure={formatPercent(earnings.percentBack)}
        figureCaption="back"
        reason={describeEarnings(earnings)}
        details={earnings.rate.note}
        onPress={() => navigation.navigate("CardDetail", { userCardId: earnings.card.id })}
      />
    );
  }
  const { row, isHighestTotal, hasMerchant } = item;
  return (
    <CardResultRow
      earnings={row}
      figure={formatMoney(row.value)}
      figureCaption={`${formatPercent(row.percentBack)} back`}
      reason={describeReason(row)}
      details={listDetails(row, hasMerchant).join("\n")}
      isEnrollmentNeeded={row.credit && needsEnrollment(row.credit.perk)}
      isHighestTotal={isHighestTotal}
      onPress={() => onOpenReturn(row)}
    />
  );
}
