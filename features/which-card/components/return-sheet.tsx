import { type ReactElement } from "react";

import { isRecordable } from "@/domain/actions/payments";
import { formatMoney, type Cents } from "@/domain/money";
import { formatBonusSpend } from "@/shared/bonuses/bonus-progress";
import { CardThumbnail } from "@/shared/cards/card-face";
import { ListGroup, ListRow } from "@/shared/components/list";
import { Text } from "@/shared/components/text";
import { formatPointValue, formatRate } from "@/shared/earn-rates/rate-labels";
import { Sheet } from "@/shared/overlays/sheet";

import { PayButton, type PayButtonProps } from "./pay-button";
import { describeMerchants, formatPercent } from "../model/return-labels";

interface ValueRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly value: Cents;
}

function ValueRow({ title, subtitle, value }: ValueRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle || undefined}
      trailing={<Text variant="money">{formatMoney(value)}</Text>}
    />
  );
}

interface ReturnSheetProps extends PayButtonProps {
  readonly onClose: () => void;
}

/** Breaks down one card's return, and records a payment with it. */
export function ReturnSheet({ row, onPay, onClose }: ReturnSheetProps): ReactElement {
  const { card, credit, otherCredits, rate, currency, bonus, amount, totalValue } = row;
  const rateNotes = [currency.unit !== "cash" && formatPointValue(currency), rate.note];
  function closeAndPay(): void {
    onClose();
    onPay(row);
  }
  return (
    <Sheet
      title={card.label}
      subtitle={`On a purchase of ${formatMoney(amount)}`}
      leading={<CardThumbnail faceColor={card.product.faceColor} />}
      footer={isRecordable(row) && <PayButton row={row} onPay={closeAndPay} />}
      onClose={onClose}
    >
      <ListGroup>
        {credit && (
          <ValueRow
            title={credit.perk.terms.title}
            subtitle={describeMerchants(credit)}
            value={row.creditValue}
          />
        )}
        <ValueRow
          title={formatRate(rate.multiplier, currency.unit)}
          subtitle={rateNotes.filter(Boolean).join(" · ")}
          value={row.pointsValue}
        />
        {bonus && (
          <ValueRow
            title="Share of sign-up bonus"
            subtitle={formatBonusSpend(bonus)}
            value={row.bonusValue}
          />
        )}
        <ListRow
          title="Total return"
          subtitle={`${formatPercent((totalValue * 100) / amount)} back`}
          trailing={
            <Text variant="moneyMedium" color="success">
              {formatMoney(totalValue)}
            </Text>
          }
        />
      </ListGroup>
      {otherCredits.length > 0 && (
        <>
          <Text role="heading" variant="heading">
            Also on this card
          </Text>
          <ListGroup>
            {otherCredits.map((other) => (
              <ValueRow
                key={other.perk.terms.id}
                title={other.perk.terms.title}
                subtitle={describeMerchants(other)}
                value={other.remaining}
              />
            ))}
          </ListGroup>
        </>
      )}
      {!isRecordable(row) && (
        <Text variant="caption" textAlign="center">
          No credit or bonus applies, so there’s nothing to record.
        </Text>
      )}
    </Sheet>
  );
}
