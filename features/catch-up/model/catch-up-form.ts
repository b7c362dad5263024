import * as z from "zod";

import { getCatchUpDate, getCatchUpStart, listCatchUpPeriods } from "@/domain/catch-up";
import { groupBy, sumBy } from "@/domain/collections";
import { formatDate, type LocalDate } from "@/domain/dates";
import { type HeldCard, type HeldPerk } from "@/domain/held-cards";
import { type Cents } from "@/domain/money";
import { type PerkPeriod } from "@/domain/perk-periods";
import { positiveMoneyTextSchema } from "@/shared/forms/field-schemas";

/** One period of a credit, or one use of a certificate. */
export interface PeriodOption {
  readonly key: string;
  readonly label: string;
  readonly period: PerkPeriod;
  readonly claimedOn: LocalDate;
}

export interface CatchUpPerk {
  readonly perk: HeldPerk;
  readonly options: readonly PeriodOption[];
}

export interface PerkUse {
  readonly perkId: string;
  readonly amount: Cents;
  readonly claimedOn: LocalDate;
}

const entrySchema = z
  .object({ selectedKeys: z.array(z.string()), isCertificate: z.boolean(), valueText: z.string() })
  .superRefine(({ selectedKeys, isCertificate, valueText }, context) => {
    const issue = positiveMoneyTextSchema.safeParse(valueText).error?.issues[0];
    if (issue && isCertificate && selectedKeys.length > 0) {
      context.addIssue({ code: "custom", path: ["valueText"], message: issue.message });
    }
  });

/** `entries` has one element for each `CatchUpPerk`, in the same order. */
export const catchUpSchema = z.object({ entries: z.array(entrySchema) });

export type CatchUpValues = z.output<typeof catchUpSchema>;

/**
 * Formats "Feb", "Jan–Jun" or, for a range that ended before the year of `today`, "Jul–Dec 2026".
 * A running period is "Sep so far" or "Used since Jul".
 */
function formatPeriodLabel(period: PerkPeriod, today: LocalDate): string {
  const { perk, end } = period;
  const start = getCatchUpStart(period, today);
  const formatMonth = (date: LocalDate): string =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? "MMM" : "MMM yyyy");
  const startMonth = formatDate(start, "MMM");
  if (end >= today) {
    return start.slice(0, 7) === today.slice(0, 7)
      ? `${startMonth} so far`
      : `Used since ${formatMonth(start)}`;
  }
  return perk.terms.period === "monthly" || start.slice(0, 7) === end.slice(0, 7)
    ? startMonth
    : `${startMonth}–${formatMonth(end)}`;
}

function listPeriodOptions(period: PerkPeriod, today: LocalDate): PeriodOption[] {
  const label = formatPeriodLabel(period, today);
  const claimedOn = getCatchUpDate(period, today);
  if (period.remainingUseCount <= 1) {
    return [{ key: period.end, label, period, claimedOn }];
  }
  return Array.from({ length: period.remainingUseCount }, (_, index) => ({
    key: `${period.end}:${index}`,
    label: `${label} (${index + 1})`,
    period,
    claimedOn,
  }));
}

export function listCatchUpPerks(card: HeldCard, today: LocalDate): CatchUpPerk[] {
  return [...groupBy(listCatchUpPeriods(card, today), ({ perk }) => perk)].map(
    ([perk, periods]) => ({
      perk,
      options: periods.flatMap((period) => listPeriodOptions(period, today)),
    }),
  );
}

/** A certificate without a valid value counts as 0. */
export function listSelectedUses(
  perks: readonly CatchUpPerk[],
  entries: CatchUpValues["entries"],
): PerkUse[] {
  return entries.flatMap(({ selectedKeys, isCertificate, valueText }, index) =>
    (perks[index]?.options ?? [])
      .filter(({ key }) => selectedKeys.includes(key))
      .map(({ period, claimedOn }) => ({
        perkId: period.perk.terms.id,
        amount: isCertificate
          ? (positiveMoneyTextSchema.safeParse(valueText).data ?? 0)
          : period.remaining,
        claimedOn,
      })),
  );
}

export function sumUses(uses: readonly PerkUse[]): Cents {
  return sumBy(uses, ({ amount }) => amount);
}
