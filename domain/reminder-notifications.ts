import * as z from "zod";

import { groupBy } from "./collections";
import { compareDates, getZonedInstant, type LocalDate } from "./dates";
import { planReminders, REMINDER_HOUR, type Reminder, type ZonedInstant } from "./reminder-plan";
import { describeReminders, type ReminderText } from "./reminder-text";
import { idSchema } from "./schemas/primitives";
import { type Wallet } from "./wallet";

/** iOS keeps only 64 pending notifications. */
const MAX_NOTIFICATION_COUNT = 60;

/** What a tap opens. The OS stores it with the notification, so it can outlive its card. */
export const tapTargetSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("perk"), userCardId: idSchema, perkId: idSchema }),
  z.object({ kind: z.literal("card"), userCardId: idSchema }),
  z.object({ kind: z.literal("credits") }),
  z.object({ kind: z.literal("wallet") }),
]);

export type TapTarget = z.output<typeof tapTargetSchema>;

/** All the reminders of one morning. */
export interface ReminderNotification extends ReminderText {
  readonly fireOn: LocalDate;
  /** The fire time on `fireOn` in the planning time zone, in ISO 8601. */
  readonly fireAt: string;
  readonly target: TapTarget;
}

function getTapTarget(reminders: readonly Reminder[]): TapTarget {
  const [reminder] = reminders;
  if (!reminder || reminders.length > 1) {
    return { kind: reminders.some(({ kind }) => kind === "credit") ? "credits" : "wallet" };
  }
  return reminder.kind === "credit"
    ? { kind: "perk", ...reminder.period.perk.key }
    : { kind: "card", userCardId: reminder.card.id };
}

/** Groups the planned reminders by fire time and returns the soonest `maxCount` groups. */
export function listNotifications(
  wallet: Wallet,
  instant: ZonedInstant,
  maxCount = MAX_NOTIFICATION_COUNT,
): ReminderNotification[] {
  return [...groupBy(planReminders(wallet, instant), ({ fireOn }) => fireOn)]
    .sort(([first], [second]) => compareDates(first, second))
    .slice(0, maxCount)
    .map(([fireOn, reminders]) => ({
      ...describeReminders(reminders),
      fireOn,
      fireAt: getZonedInstant(fireOn, REMINDER_HOUR, instant.timeZone),
      target: getTapTarget(reminders),
    }));
}
