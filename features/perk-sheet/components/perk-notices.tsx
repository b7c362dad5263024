import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode } from "react";

import { closePerkSheet } from "@/core/navigation/perk-sheet-store";
import { useDispatch, useToday } from "@/core/store/hooks";
import { setTrackingMode } from "@/domain/actions/perks";
import { formatShortDate, type LocalDate } from "@/domain/dates";
import { FREE_PLAN_MESSAGE } from "@/domain/free-tier";
import { type HeldPerk } from "@/domain/held-cards";
import { formatMoney } from "@/domain/money";
import { type PerkPeriod } from "@/domain/perk-periods";
import { type CatalogPerk } from "@/domain/schemas/catalog";
import { Button } from "@/shared/components/button";
import { IconTile, type IconName } from "@/shared/components/icon";
import { Column, Row, Surface } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { reportResult } from "@/shared/feedback/toast-store";
import { useRequirePremium } from "@/shared/premium/premium-gate";

import { PeriodBalance } from "./period-balance";

interface NoticeProps {
  readonly icon: IconName;
  readonly title: string;
  readonly description: string;
  /** The button that offers the next step. */
  readonly children?: ReactNode;
}

function Notice({ icon, title, description, children }: NoticeProps): ReactElement {
  return (
    <Surface gap={14} padding={14}>
      <Row gap={12} alignItems="flex-start">
        <IconTile name={icon} />
        <Column flex={1} gap={2}>
          <Text variant="label">{title}</Text>
          <Text variant="caption">{description}</Text>
        </Column>
      </Row>
      {children}
    </Surface>
  );
}

interface ClosedNoticeProps {
  readonly userCardId: string;
  readonly closedOn: LocalDate;
}

export function ClosedNotice({ userCardId, closedOn }: ClosedNoticeProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();

  function openCard(): void {
    closePerkSheet();
    navigation.navigate("CardDetail", { userCardId });
  }

  return (
    <Notice
      icon="credit-card-off-outline"
      title={`You closed this card on ${formatShortDate(closedOn, today)}`}
      description="Your past claims still count. Reopen the card to claim again."
    >
      <Button label="View card" variant="secondary" onPress={openCard} />
    </Notice>
  );
}

export function ReadOnlyNotice({ period }: { readonly period?: PerkPeriod }): ReactElement {
  const requirePremium = useRequirePremium();
  return (
    <>
      {period && period.perk.trackingMode !== "ignored" && (
        <Surface padding={14}>
          <PeriodBalance period={period} />
        </Surface>
      )}
      <Notice
        icon="lock-outline"
        title="This card is read-only"
        description={`${FREE_PLAN_MESSAGE} Premium covers them all.`}
      >
        <Button label="See Premium" onPress={() => requirePremium({ feature: "read-only" })} />
      </Notice>
    </>
  );
}

interface NotOfferedNoticeProps {
  readonly terms: CatalogPerk;
  readonly onSelectDate: (date: LocalDate) => void;
}

/** For a perk that has not started, has ended or was retired from the catalogue. */
export function NotOfferedNotice({ terms, onSelectDate }: NotOfferedNoticeProps): ReactElement {
  const today = useToday();
  const { isRetired, startsOn, endsOn } = terms;
  if (!isRetired && startsOn && startsOn > today) {
    return (
      <Notice
        icon="calendar-clock-outline"
        title={`Starts ${formatShortDate(startsOn, today)}`}
        description="You can claim it from that day."
      />
    );
  }
  if (!isRetired && endsOn && endsOn < today) {
    return (
      <Notice
        icon="calendar-remove-outline"
        title={`This credit ended ${formatShortDate(endsOn, today)}`}
        description="Your past claims still count, and you can log one you forgot."
      >
        <Button
          label="Log an earlier claim"
          variant="secondary"
          onPress={() => onSelectDate(endsOn)}
        />
      </Notice>
    );
  }
  return (
    <Notice
      icon="archive-outline"
      title="No longer offered"
      description="This credit was dropped from the card. Your past claims still count."
    />
  );
}

function describeIgnoredPerk({ spendRequirement, eligibility }: CatalogPerk): NoticeProps {
  if (spendRequirement) {
    return {
      icon: "lock-outline",
      title: `Unlocks after you spend ${formatMoney(spendRequirement)}`,
      description: "Start tracking once you’ve spent that much on this card.",
    };
  }
  if (eligibility) {
    return {
      icon: "account-check-outline",
      title: eligibility,
      description: "Only some accounts get this. Start tracking if yours does.",
    };
  }
  return {
    icon: "eye-off-outline",
    title: "You’re ignoring this credit",
    description: "It’s left out of reminders and what you have left. Past claims still count.",
  };
}

export function IgnoredNotice({ perk }: { readonly perk: HeldPerk }): ReactElement {
  const dispatch = useDispatch();
  return (
    <Notice {...describeIgnoredPerk(perk.terms)}>
      <Button
        label="Start tracking"
        onPress={() => reportResult(dispatch(setTrackingMode, { ...perk.key, mode: "manual" }))}
      />
    </Notice>
  );
}
