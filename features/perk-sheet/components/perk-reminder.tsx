import { type ReactElement } from "react";

import { useServices } from "@/core/services/services";
import { useDispatch, useToday, useWallet } from "@/core/store/hooks";
import { setReminderOffset } from "@/domain/actions/perks";
import { formatShortDate } from "@/domain/dates";
import { getReminderDays, isPremium } from "@/domain/free-tier";
import { type HeldPerk } from "@/domain/held-cards";
import { getNextReminderDate } from "@/domain/reminder-plan";
import { MenuRow } from "@/shared/components/list";
import { reportResult } from "@/shared/feedback/toast-store";
import { useRequirePremium } from "@/shared/premium/premium-gate";
import { ReminderDaysSheet } from "@/shared/reminders/reminder-days-sheet";
import { formatLeadTime } from "@/shared/reminders/reminder-labels";

interface PerkReminderRowProps {
  readonly perk: HeldPerk;
  /** Called once the user has Premium. */
  readonly onEdit: () => void;
}

export function PerkReminderRow({ perk, onEdit }: PerkReminderRowProps): ReactElement {
  const { clock } = useServices();
  const wallet = useWallet("deferred");
  const today = useToday();
  const requirePremium = useRequirePremium();
  const instant = { now: clock.getNow(), timeZone: clock.getTimeZone() };
  const nextDate = getNextReminderDate(wallet, perk.key, instant);
  const leadTime = formatLeadTime(getReminderDays(wallet, perk.state));
  return (
    <MenuRow
      icon="bell-outline"
      label="Remind me"
      value={nextDate ? `${leadTime} · ${formatShortDate(nextDate, today)}` : leadTime}
      description={wallet.settings.notificationsGranted ? undefined : "Reminders are off"}
      trailingIcon={isPremium(wallet) ? "chevron-right" : "lock-outline"}
      onPress={() => requirePremium({ feature: "reminders" }, onEdit)}
    />
  );
}

interface PerkReminderSheetProps {
  readonly perk: HeldPerk;
  readonly onClose: () => void;
}

export function PerkReminderSheet({ perk, onClose }: PerkReminderSheetProps): ReactElement {
  const wallet = useWallet();
  const dispatch = useDispatch();
  return (
    <ReminderDaysSheet
      value={perk.state.reminderOffsetDays}
      defaultDays={getReminderDays(wallet)}
      onChange={(dayCount) => reportResult(dispatch(setReminderOffset, { ...perk.key, dayCount }))}
      onClose={onClose}
    />
  );
}
