import { type ReactElement } from "react";

import { type ColorName } from "@/config/design-tokens";
import { useToday } from "@/core/store/hooks";
import { formatShortDate, type LocalDate } from "@/domain/dates";
import { type FeeYearResult } from "@/domain/fees";
import { formatMoney, formatSignedMoney } from "@/domain/money";
import { type RenewalOutlook } from "@/domain/renewal-outlook";
import { type CardSummary } from "@/domain/wallet-summary";
import { describeOutlook } from "@/shared/cards/outlook-text";
import { Icon, type IconName } from "@/shared/components/icon";
import { Column, Row } from "@/shared/components/stack";
import { Span, Text } from "@/shared/components/text";

/** One sentence, of which `lead` is bold. */
interface Note {
  readonly icon: IconName;
  readonly iconColor?: ColorName;
  readonly lead: string;
  readonly rest: string;
}

interface OutlookNotesProps {
  readonly summary: CardSummary;
  readonly outlook: RenewalOutlook;
}

function createClaimableNote(
  { summary, outlook }: OutlookNotesProps,
  today: LocalDate,
): Note | undefined {
  if (summary.fee === 0 && outlook.claimable === 0) {
    return undefined;
  }
  const sentence = describeOutlook(summary, outlook, today);
  return outlook.shortfall === 0
    ? { ...sentence, icon: "trending-up", iconColor: "success" }
    : { ...sentence, icon: "trending-down", iconColor: "warning" };
}

function createRenewalNote(
  { summary, outlook }: OutlookNotesProps,
  today: LocalDate,
): Note | undefined {
  if (summary.fee === 0 && outlook.nextFee === 0) {
    return undefined;
  }
  const date = formatShortDate(outlook.renewsOn, today);
  const nextFee = formatMoney(outlook.nextFee);
  const feeChange = outlook.nextFee === summary.fee ? "" : `, when the fee becomes ${nextFee}`;
  const icon = "calendar-refresh-outline";
  return summary.card.anniversaryMonth
    ? { icon, lead: `Renews ${date}`, rest: feeChange ? `${feeChange}.` : ` for ${nextFee}.` }
    : {
        icon,
        lead: `New fee year ${date}`,
        rest: `${feeChange}. Set the card’s anniversary for its real renewal date.`,
      };
}

function createLastYearNote({ captured, fee, net }: FeeYearResult): Note | undefined {
  if (fee === 0 && captured === 0) {
    return undefined;
  }
  return {
    icon: "history",
    lead: `Last year ${formatSignedMoney(net)}`,
    rest: `: ${formatMoney(captured)} captured, ${fee > 0 ? formatMoney(fee) : "no"} fee.`,
  };
}

export function OutlookNotes(props: OutlookNotesProps): ReactElement | null {
  const today = useToday();
  const { lastYear } = props.outlook;
  const notes = [
    createClaimableNote(props, today),
    createRenewalNote(props, today),
    lastYear && createLastYearNote(lastYear),
  ].filter((note) => note !== undefined);
  if (notes.length === 0) {
    return null;
  }
  return (
    <Column
      gap={6}
      paddingHorizontal={14}
      paddingVertical={12}
      borderTopWidth={1}
      borderColor="$border"
    >
      {notes.map(({ icon, iconColor = "muted", lead, rest }) => (
        <Row key={icon} gap={10} alignItems="flex-start">
          <Icon name={icon} size={18} color={iconColor} />
          <Text variant="caption" flex={1}>
            <Span font="semibold" color="text">
              {lead}
            </Span>
            {rest}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
