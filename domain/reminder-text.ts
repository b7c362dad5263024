import { compareDates, formatMonthDay } from "./dates";
import { needsEnrollment } from "./held-cards";
import { formatMoney } from "./money";
import { sumRemaining, type PerkPeriod } from "./perk-periods";
import { type BonusReminder, type FeeReminder, type Reminder } from "./reminder-plan";
import { getRemainingSpend } from "./signup-bonuses";
import { formatList, formatQuantity } from "./text";

/** About what fits in the two lines of a collapsed notification. */
const MAX_NAMED_ITEM_COUNT = 3;

export interface ReminderText {
  readonly title: string;
  readonly body: string;
}

function describeCredit({ card, perk, end, remaining }: PerkPeriod): ReminderText {
  const balance = remaining > 0 ? `${formatMoney(remaining)} left to use` : "Still unused";
  return {
    title: `${perk.terms.title} ends ${formatMonthDay(end)}`,
    body: `${balance} on ${card.label}.${needsEnrollment(perk) ? " Enroll first." : ""}`,
  };
}

function formatCreditItem({ card, perk, remaining }: PerkPeriod): string {
  const name = card.owner.isPrimary ? perk.terms.title : `${card.owner.name}’s ${perk.terms.title}`;
  return remaining > 0 ? `${name} ${formatMoney(remaining)}` : name;
}

function describeCredits(periods: readonly PerkPeriod[]): ReminderText | undefined {
  const sortedPeriods = [...periods].sort(
    (first, second) => compareDates(first.end, second.end) || second.remaining - first.remaining,
  );
  const [soonest] = sortedPeriods;
  if (!soonest || periods.length === 1) {
    return soonest && describeCredit(soonest);
  }
  const total = sumRemaining(periods);
  const credits = formatQuantity(periods.length, "credit");
  const subject = total > 0 ? `${formatMoney(total)} in ${credits} ends` : `${credits} end`;
  const items = formatList(sortedPeriods.map(formatCreditItem), MAX_NAMED_ITEM_COUNT);
  const deadline = formatMonthDay(soonest.end);
  return periods.every(({ end }) => end === soonest.end)
    ? { title: `${subject} ${deadline}`, body: items }
    : { title: `${subject} soon`, body: `${items}. The first ends ${deadline}.` };
}

function describeFee({ card, renewsOn, fee }: FeeReminder): ReminderText {
  return {
    title: `${card.label} renews ${formatMonthDay(renewsOn)}`,
    body: `The annual fee is ${formatMoney(fee)}. See whether the card is worth keeping.`,
  };
}

function describeBonus({ card, bonus }: BonusReminder): ReminderText {
  return {
    title: `${card.label} bonus ends ${formatMonthDay(bonus.deadline)}`,
    body: `Spend ${formatMoney(getRemainingSpend(bonus))} more to earn it.`,
  };
}

/** Words one morning's `reminders`. Credits lead, and the others follow on a second line. */
export function describeReminders(reminders: readonly Reminder[]): ReminderText {
  const periods = reminders.filter((item) => item.kind === "credit").map(({ period }) => period);
  const [lead, ...others] = [
    describeCredits(periods),
    ...reminders.filter((item) => item.kind === "bonus").map(describeBonus),
    ...reminders.filter((item) => item.kind === "fee").map(describeFee),
  ].filter((text) => text !== undefined);
  if (!lead) {
    throw new Error("reminders must not be empty");
  }
  const otherTitles = others.map(({ title }) => title);
  return others.length === 0
    ? lead
    : { ...lead, body: `${lead.body}\nAlso: ${formatList(otherTitles, MAX_NAMED_ITEM_COUNT)}` };
}
