import { listOpenCards, type HeldCard } from "./held-cards";
import { type Cents } from "./money";
import { getDefaultClaimAmount, type PerkPeriod } from "./perk-periods";
import { getValuedCurrency } from "./point-values";
import {
  getBestRate,
  listApplicableCredits,
  sortCredits,
  type Purchase,
} from "./purchase-matching";
import { type EarnRate, type RewardCurrency } from "./schemas/catalog";
import { type SignupBonus } from "./schemas/wallet";
import { findBonus, getBonusShare, getBonusStatus, getBonusValue } from "./signup-bonuses";
import { type Wallet } from "./wallet";

/** Matches no merchant, because `normalizeText` removes punctuation. */
const UNLISTED_MERCHANT_KEY = "?";

/** What one card earns on a purchase, whatever its amount. */
export interface CardEarnings {
  readonly card: HeldCard;
  /** At the user's valuation. */
  readonly currency: RewardCurrency;
  readonly rate: EarnRate;
  /** Present while the card's sign-up bonus is active. */
  readonly bonus?: SignupBonus;
  /** From the rate and the bonus. */
  readonly percentBack: number;
}

/** What one card returns on a purchase of `amount`. */
export interface CardReturn extends CardEarnings {
  readonly amount: Cents;
  readonly credit?: PerkPeriod;
  /** The card's other applicable credits. */
  readonly otherCredits: readonly PerkPeriod[];
  readonly creditValue: Cents;
  readonly pointsValue: Cents;
  readonly bonusValue: Cents;
  readonly totalValue: Cents;
  /** The figure that ranks the card: its credit if it has one, otherwise points plus bonus. */
  readonly value: Cents;
  /** `value` as a percentage of `amount`. */
  readonly percentBack: number;
}

export interface CardRanking {
  readonly rows: readonly CardReturn[];
  /** The row with the highest total, when that is not the first. */
  readonly highestTotalRow?: CardReturn;
}

function listCardEarnings(
  wallet: Wallet,
  purchase: Purchase,
  currencies: readonly RewardCurrency[],
): CardEarnings[] {
  return listOpenCards(wallet).map((card) => {
    const currency = getValuedCurrency(wallet, card.product.rewardCurrency, currencies);
    const rate = getBestRate(card, purchase);
    const ratePercent = rate.multiplier * currency.centsPerPoint;
    const bonus = findBonus(wallet, card.id);
    if (!bonus || getBonusStatus(bonus, purchase.date) !== "active") {
      return { card, currency, rate, percentBack: ratePercent };
    }
    const bonusPercent = (getBonusValue(bonus, currency.centsPerPoint) * 100) / bonus.spendTarget;
    return { card, currency, rate, bonus, percentBack: ratePercent + bonusPercent };
  });
}

function computeReturn(earnings: CardEarnings, purchase: Required<Purchase>): CardReturn {
  const { card, currency, rate, bonus } = earnings;
  const { amount } = purchase;
  const [credit, ...otherCredits] = listApplicableCredits(card, purchase);
  const ratePercent = rate.multiplier * currency.centsPerPoint;
  const creditValue = credit ? Math.min(getDefaultClaimAmount(credit), amount) : 0;
  const pointsValue = Math.round((amount * ratePercent) / 100);
  const bonusValue = bonus ? getBonusShare(bonus, amount, currency.centsPerPoint) : 0;
  return {
    card,
    currency,
    rate,
    bonus,
    amount,
    credit,
    otherCredits,
    creditValue,
    pointsValue,
    bonusValue,
    totalValue: creditValue + pointsValue + bonusValue,
    value: credit ? creditValue : pointsValue + bonusValue,
    percentBack: credit ? (creditValue * 100) / amount : ratePercent + (bonusValue * 100) / amount,
  };
}

function compareReturns(first: CardReturn, second: CardReturn): number {
  return (
    second.creditValue - first.creditValue ||
    second.totalValue - first.totalValue ||
    second.percentBack - first.percentBack
  );
}

/** Ranks the open cards: those with a credit by its value, then the rest by points plus bonus. */
export function rankCards(
  wallet: Wallet,
  purchase: Required<Purchase>,
  currencies: readonly RewardCurrency[],
): CardRanking {
  const rows = listCardEarnings(wallet, purchase, currencies)
    .map((earnings) => computeReturn(earnings, purchase))
    .sort(compareReturns);
  const highestTotal = Math.max(...rows.map(({ totalValue }) => totalValue));
  const highestTotalRow = rows.find(({ totalValue }) => totalValue === highestTotal);
  return highestTotalRow === rows[0] ? { rows } : { rows, highestTotalRow };
}

/** Returns the best card for `purchase` at a merchant that no credit or rate names. */
export function findBestRowElsewhere(
  wallet: Wallet,
  purchase: Required<Purchase>,
  currencies: readonly RewardCurrency[],
): CardReturn | undefined {
  return rankCards(wallet, { ...purchase, merchantKey: UNLISTED_MERCHANT_KEY }, currencies).rows[0];
}

/** Ranks the open cards for a purchase whose amount is not known yet. */
export function rankCardsByPercent(
  wallet: Wallet,
  purchase: Purchase,
  currencies: readonly RewardCurrency[],
): CardEarnings[] {
  return listCardEarnings(wallet, purchase, currencies).sort(
    (first, second) => second.percentBack - first.percentBack,
  );
}

/** Lists the applicable credits of every open card, in the order in which to use them. */
export function listWalletCredits(wallet: Wallet, purchase: Purchase): PerkPeriod[] {
  return sortCredits(
    listOpenCards(wallet).flatMap((card) => listApplicableCredits(card, purchase)),
    purchase.category,
  );
}
