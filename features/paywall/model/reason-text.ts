import { CATALOG } from "@/catalog/catalog";
import { type PaywallReason } from "@/core/navigation/routes";
import { type LocalDate } from "@/domain/dates";
import { FREE_PLAN_MESSAGE } from "@/domain/free-tier";
import { getProductName } from "@/domain/held-cards";
import { FREE_CARD_COUNT, FREE_REMINDER_DAYS } from "@/domain/limits";
import { formatMoney } from "@/domain/money";
import { getYearlyCreditValue } from "@/domain/product-value";

function describeNextCard(catalogCardId: string | undefined, today: LocalDate): string {
  const product = CATALOG.find(({ id }) => id === catalogCardId);
  if (!product) {
    return "Premium makes room for the rest.";
  }
  const yearlyValue = getYearlyCreditValue(product, today);
  return yearlyValue > 0
    ? `${getProductName(product)} would add ${formatMoney(yearlyValue)} a year in credits to track.`
    : `Premium makes room for ${getProductName(product)}.`;
}

/** Tells the user why the Paywall opened. */
export function describeReason(reason: PaywallReason, today: LocalDate): string {
  switch (reason.feature) {
    case "cards":
      return `The free plan holds ${FREE_CARD_COUNT} cards. ${describeNextCard(reason.catalogCardId, today)}`;
    case "insights":
      return "Insights comes with Premium: six months of results, and which cards to keep.";
    case "reminders":
      return `The free plan reminds you ${FREE_REMINDER_DAYS} days ahead. With Premium, you pick the day.`;
    case "household":
      return "The free plan is for one person. Premium tracks your whole household.";
    case "read-only":
      return `${FREE_PLAN_MESSAGE} Premium unlocks the rest, history included.`;
    case "upgrade":
      return `The free plan covers one person and ${FREE_CARD_COUNT} cards. Premium adds all of this.`;
  }
}
