import * as z from "zod";

import { applyAutoClaims } from "./actions/auto-claims";
import { groupBy, sumBy } from "./collections";
import { listTrackedPeriods } from "./credit-lists";
import { addDays } from "./dates";
import { getProductName, listOpenCards } from "./held-cards";
import { type PerkPeriod } from "./perk-periods";
import { FACE_COLORS } from "./schemas/catalog";
import { dateSchema } from "./schemas/primitives";
import { type ActionContext, type Wallet } from "./wallet";

/** A snapshot is stale once it is older than this. */
export const SNAPSHOT_LIFETIME_DAYS = 35;

/** The row count of the largest widget. */
export const MAX_WIDGET_CREDIT_COUNT = 8;

const balanceSchema = z.object({ remaining: z.int(), remainingUseCount: z.int() });

const creditSchema = balanceSchema.extend({
  title: z.string(),
  /** The product's name. A widget never shows an owner, nickname or digits. */
  cardName: z.string(),
  faceColor: z.enum(FACE_COLORS).optional(),
});

/** The open periods that share their dates: the balance of them all, and the largest few. */
const creditGroupSchema = balanceSchema.extend({
  start: dateSchema,
  end: dateSchema,
  credits: z.array(creditSchema),
});

export const widgetSnapshotSchema = z.object({
  createdOn: dateSchema,
  hasCards: z.boolean(),
  /** Whether any credit that expires is tracked, claimed or not. */
  hasCredits: z.boolean(),
  /** Soonest `end` first. */
  groups: z.array(creditGroupSchema),
});

export type Balance = z.output<typeof balanceSchema>;
export type SnapshotCredit = z.output<typeof creditSchema>;
export type CreditGroup = z.output<typeof creditGroupSchema>;
export type WidgetSnapshot = z.output<typeof widgetSnapshotSchema>;

export function sumBalances(balances: readonly Balance[]): Balance {
  return {
    remaining: sumBy(balances, ({ remaining }) => remaining),
    remainingUseCount: sumBy(balances, ({ remainingUseCount }) => remainingUseCount),
  };
}

function toSnapshotCredit(period: PerkPeriod): SnapshotCredit {
  return {
    title: period.perk.terms.title,
    cardName: getProductName(period.card.product),
    faceColor: period.card.product.faceColor,
    remaining: period.remaining,
    remainingUseCount: period.remainingUseCount,
  };
}

function groupCredits(periods: readonly PerkPeriod[]): CreditGroup[] {
  return [...groupBy(periods, ({ end }) => end)].flatMap(([end, periodsWithEnd]) =>
    [...groupBy(periodsWithEnd, ({ start }) => start)].map(([start, group]) => ({
      ...sumBalances(group),
      start,
      end,
      credits: group
        .sort((first, second) => second.remaining - first.remaining)
        .slice(0, MAX_WIDGET_CREDIT_COUNT)
        .map(toSnapshotCredit),
    })),
  );
}

/** Returns the credits that are open today or will open within the snapshot's lifetime. */
export function createWidgetSnapshot(wallet: Wallet, context: ActionContext): WidgetSnapshot {
  const lifetime = { start: context.today, end: addDays(context.today, SNAPSHOT_LIFETIME_DAYS) };
  // Without its future automatic claims, an `auto` perk would show as unclaimed next month.
  const projectedWallet = applyAutoClaims(wallet, { ...context, today: lifetime.end });
  const periods = listTrackedPeriods(projectedWallet, lifetime);
  return {
    createdOn: context.today,
    hasCards: listOpenCards(wallet).length > 0,
    hasCredits: periods.length > 0,
    groups: groupCredits(periods.filter(({ isOpen }) => isOpen)),
  };
}
