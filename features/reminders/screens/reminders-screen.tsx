import { type ReactElement } from "react";

import { StackHeader } from "@/shared/layout/headers";
import { Screen, ScreenScroll } from "@/shared/layout/screen";
import { RemindersOffBanner } from "@/shared/reminders/reminders-off-banner";

import { LeadTimeSetting } from "../components/lead-time-setting";
import { UpcomingReminders } from "../components/upcoming-reminders";
import { WidgetHint } from "../components/widget-hint";

export function RemindersScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Reminders" />
      <ScreenScroll>
        <RemindersOffBanner />
        <LeadTimeSetting />
        <UpcomingReminders />
        <WidgetHint />
      </ScreenScroll>
    </Screen>
  );
}
