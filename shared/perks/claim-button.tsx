import { type ReactElement } from "react";
import { View } from "react-native";

import { openPerkSheet } from "@/core/navigation/perk-sheet-store";
import { useToday } from "@/core/store/hooks";
import { formatShortDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { getDefaultClaimAmount, type PerkPeriod } from "@/domain/perk-periods";
import { Badge } from "@/shared/components/badge";
import { Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { useWidthClass } from "@/shared/layout/width-class";

import { useClaim } from "./use-claim";
import { useLivePeriod } from "./use-live-period";

const MAX_INLINE_LABEL_LENGTH = "Claim $9.99".length;

interface PillButtonProps {
  readonly verb: string;
  readonly amountText?: string;
  readonly subject: string;
  readonly onPress: () => void;
}

function PillButton({ verb, amountText, subject, onPress }: PillButtonProps): ReactElement {
  const label = amountText ? `${verb} ${amountText}` : verb;
  const hasTwoLines = useWidthClass() === "narrow" || label.length > MAX_INLINE_LABEL_LENGTH;
  return (
    <Touchable aria-label={`${label} ${subject}`} onPress={onPress}>
      <Row
        minHeight={38}
        flexDirection={hasTwoLines ? "column" : "row"}
        justifyContent="center"
        columnGap={5}
        paddingHorizontal={13}
        paddingVertical={3}
        borderRadius={hasTwoLines ? "$panel" : "$pill"}
        backgroundColor="$primaryTint"
      >
        <Text variant="control" color="primary">
          {verb}
        </Text>
        {amountText !== undefined && (
          <Text variant="money" fontSize={14} color="primary">
            {amountText}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

interface ClaimButtonProps {
  readonly period: PerkPeriod;
  readonly onClaimed?: (period: PerkPeriod) => void;
}

/**
 * Claims `period` in one tap and then shows a check mark. A period that has ended is logged on
 * its last day. A certificate opens its sheet, because the user sets its value.
 */
export function ClaimButton({ period: listedPeriod, onClaimed }: ClaimButtonProps): ReactElement {
  const period = useLivePeriod(listedPeriod);
  const claimPerk = useClaim();
  const today = useToday();
  const { card, perk } = period;
  const claimedOn = period.end < today ? period.end : undefined;
  const subject = `${perk.terms.title}, ${card.label}${claimedOn ? `, ended ${formatShortDate(claimedOn, today)}` : ""}`;

  if (!period.isOpen) {
    return (
      <View accessible role="img" aria-label={`Claimed ${formatMoney(period.claimed)} ${subject}`}>
        <Badge tone="success" icon="check" label={formatMoney(period.claimed)} />
      </View>
    );
  }
  if (!card.isEditable) {
    return (
      <Badge tone="neutral" icon="lock-outline" label={card.closedOn ? "Closed" : "Read-only"} />
    );
  }
  if (perk.terms.certificate) {
    return (
      <PillButton
        verb="Mark used"
        subject={subject}
        onPress={() => openPerkSheet({ ...perk.key, claimedOn })}
      />
    );
  }
  const amount = getDefaultClaimAmount(period);
  return (
    <PillButton
      verb={claimedOn ? "Log" : "Claim"}
      amountText={formatMoney(amount)}
      subject={subject}
      onPress={() =>
        claimPerk({ card, perk, amount, claimedOn, onSuccess: () => onClaimed?.(period) })
      }
    />
  );
}
