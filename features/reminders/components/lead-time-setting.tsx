import { useState, type ReactElement } from "react";

import { useDispatch, useIsPremium, useWalletState } from "@/core/store/hooks";
import { updateSettings } from "@/domain/actions/settings";
import { getReminderDays } from "@/domain/free-tier";
import { LIMITS } from "@/domain/limits";
import { BONUS_REMINDER_DAYS, FEE_REMINDER_DAYS } from "@/domain/reminder-plan";
import { ListGroup, MenuRow } from "@/shared/components/list";
import { Column } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { reportResult } from "@/shared/feedback/toast-store";
import { useRequirePremium } from "@/shared/premium/premium-gate";
import { ReminderDaysSheet } from "@/shared/reminders/reminder-days-sheet";
import { formatLeadTime } from "@/shared/reminders/reminder-labels";

export function LeadTimeSetting(): ReactElement {
  const dispatch = useDispatch();
  const isPremium = useIsPremium();
  const requirePremium = useRequirePremium();
  const dayCount = useWalletState((state) => getReminderDays(state.wallet));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function saveLeadTime(defaultReminderDays: number | null): void {
    if (defaultReminderDays !== null) {
      reportResult(dispatch(updateSettings, { defaultReminderDays }));
    }
  }

  return (
    <Column gap={8}>
      <ListGroup>
        <MenuRow
          icon="bell-outline"
          label="Expiring credits"
          value={formatLeadTime(dayCount)}
          trailingIcon={isPremium ? "chevron-right" : "lock-outline"}
          onPress={() => requirePremium({ feature: "reminders" }, () => setIsSheetOpen(true))}
        />
      </ListGroup>
      <Text variant="caption" marginHorizontal={4}>
        {isPremium
          ? "Each credit can have its own day."
          : `Choose 1 to ${LIMITS.reminderDays} days with Premium.`}{" "}
        You also get a reminder {formatLeadTime(FEE_REMINDER_DAYS)} an annual fee and{" "}
        {formatLeadTime(BONUS_REMINDER_DAYS)} a sign-up bonus ends.
      </Text>
      {isSheetOpen && (
        <ReminderDaysSheet
          value={dayCount}
          onChange={saveLeadTime}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
