import { toZonedTime } from "date-fns-tz/toZonedTime";

import {
  addDays,
  addMonths,
  getLaterDate,
  isInWindow,
  toLocalDate,
  type DateWindow,
  type LocalDate,
} from "./dates";
import { getPaidFee } from "./fees";
import { getReminderDays } from "./free-tier";
import {
  findCardPerk,
  isPerkTracked,
  listHeldCards,
  type CardPerk,
  type HeldCard,
} from "./held-cards";
import { type Cents } from "./money";
import { listPeriodWindows } from "./periods";
import { listPerkPeriods, type PerkPeriod } from "./perk-periods";
import { type SignupBonus } from "./schemas/wallet";
import { getRemainingSpend } from "./signup-bonuses";
import { type PerkKey, type Wallet } from "./wallet";

/** The local hour at which every reminder fires. */
export const REMINDER_HOUR = 9;
export const FEE_REMINDER_DAYS = 30;
export const BONUS_REMINDER_DAYS = 14;

const PLAN_MONTH_COUNT = 12;

export interface ZonedInstant {
  readonly now: Date;
  /** An IANA name, such as "America/Los_Angeles". */
  readonly timeZone: string;
}

interface CreditReminder {
  readonly kind: "credit";
  readonly fireOn: LocalDate;
  readonly period: PerkPeriod;
}

export interface FeeReminder {
  readonly kind: "fee";
  readonly fireOn: LocalDate;
  readonly card: HeldCard;
  readonly renewsOn: LocalDate;
  readonly fee: Cents;
}

export interface BonusReminder {
  readonly kind: "bonus";
  readonly fireOn: LocalDate;
  readonly card: HeldCard;
  readonly bonus: SignupBonus;
}

export type Reminder = CreditReminder | FeeReminder | BonusReminder;

/** Returns the twelve months from the first date whose fire time is still ahead. */
function getPlanWindow({ now, timeZone }: ZonedInstant): DateWindow {
  const localNow = toZonedTime(now, timeZone);
  const start = addDays(toLocalDate(localNow), localNow.getHours() < REMINDER_HOUR ? 0 : 1);
  return { start, end: addMonths(start, PLAN_MONTH_COUNT) };
}

function listCreditReminders(
  wallet: Wallet,
  { card, perk }: CardPerk,
  window: DateWindow,
): CreditReminder[] {
  if (!isPerkTracked(card, perk) || perk.trackingMode === "auto") {
    return [];
  }
  const offsetDays = getReminderDays(wallet, perk.state);
  return listPerkPeriods(card, perk, window)
    .filter((period) => period.isOpen)
    .map((period) => ({
      kind: "credit",
      fireOn: getLaterDate(addDays(period.end, -offsetDays), period.start),
      period,
    }));
}

function listFeeReminders(card: HeldCard, window: DateWindow): FeeReminder[] {
  if (!card.anniversaryMonth) {
    return [];
  }
  const renewalWindow = { start: window.start, end: addDays(window.end, FEE_REMINDER_DAYS) };
  return listPeriodWindows({ period: "annual", resetBasis: "anniversary" }, card, renewalWindow)
    .map((feeYear): FeeReminder => ({
      kind: "fee",
      fireOn: addDays(feeYear.start, -FEE_REMINDER_DAYS),
      card,
      renewsOn: feeYear.start,
      fee: getPaidFee(card, feeYear),
    }))
    .filter(({ fee }) => fee > 0);
}

function listBonusReminders(wallet: Wallet, card: HeldCard): BonusReminder[] {
  return wallet.signupBonuses
    .filter((bonus) => bonus.userCardId === card.id && getRemainingSpend(bonus) > 0)
    .map((bonus) => ({
      kind: "bonus",
      fireOn: addDays(bonus.deadline, -BONUS_REMINDER_DAYS),
      card,
      bonus,
    }));
}

function canSendReminders(wallet: Wallet, card: HeldCard): boolean {
  return wallet.settings.notificationsGranted && card.isEditable;
}

/** Lists, by card, the reminders of the next twelve months: none without the permission. */
export function planReminders(wallet: Wallet, instant: ZonedInstant): Reminder[] {
  const window = getPlanWindow(instant);
  return listHeldCards(wallet)
    .filter((card) => canSendReminders(wallet, card))
    .flatMap((card) => [
      ...card.perks.flatMap((perk) => listCreditReminders(wallet, { card, perk }, window)),
      ...listFeeReminders(card, window),
      ...listBonusReminders(wallet, card),
    ])
    .filter(({ fireOn }) => isInWindow(fireOn, window));
}

/** Returns the date of the first reminder that `planReminders` holds for the perk with `key`. */
export function getNextReminderDate(
  wallet: Wallet,
  key: PerkKey,
  instant: ZonedInstant,
): LocalDate | undefined {
  const cardPerk = findCardPerk(wallet, key);
  if (!cardPerk || !canSendReminders(wallet, cardPerk.card)) {
    return undefined;
  }
  const window = getPlanWindow(instant);
  return listCreditReminders(wallet, cardPerk, window)
    .map(({ fireOn }) => fireOn)
    .find((fireOn) => isInWindow(fireOn, window));
}
