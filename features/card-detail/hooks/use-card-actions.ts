import { useNavigation } from "@react-navigation/native";

import { useDispatch, useToday, useWallet } from "@/core/store/hooks";
import { closeCard, deleteCard, reopenCard } from "@/domain/actions/cards";
import { sumBy } from "@/domain/collections";
import { formatShortDate, type LocalDate } from "@/domain/dates";
import { type HeldCard } from "@/domain/held-cards";
import { formatMoney } from "@/domain/money";
import { findBonus } from "@/domain/signup-bonuses";
import { formatList, formatQuantity } from "@/domain/text";
import { type Wallet } from "@/domain/wallet";
import { summarizeCard } from "@/domain/wallet-summary";
import { reportResult } from "@/shared/feedback/toast-store";
import { requestConfirmation } from "@/shared/overlays/confirmation";
import { useRequirePremium } from "@/shared/premium/premium-gate";

interface CardActions {
  readonly startProductChange: () => void;
  readonly confirmClose: () => void;
  readonly confirmDelete: () => void;
  /** Reopens the card, by way of the Paywall if that needs Premium. */
  readonly requestReopen: () => void;
}

function describeClosure(card: HeldCard, today: LocalDate): string {
  const { fee, feeYear } = summarizeCard(card, today);
  const feeSentence =
    fee > 0
      ? ` Its ${formatMoney(fee)} fee counts in your net total through ${formatShortDate(feeYear.end, today)}.`
      : "";
  return `Its history stays, and its credits and reminders stop.${feeSentence} This doesn’t cancel the card with your issuer.`;
}

function describeDeletion(wallet: Wallet, card: HeldCard): string {
  const claimCount = sumBy(card.perks, (perk) => perk.activeClaims.length);
  const customPerkCount = card.customPerks?.length ?? 0;
  const hasBonus = findBonus(wallet, card.id) !== undefined;
  const losses = [
    "the card",
    claimCount > 0 && `its ${formatQuantity(claimCount, "claim")}`,
    customPerkCount > 0 && `${formatQuantity(customPerkCount, "credit")} you added`,
    hasBonus && "its sign-up bonus",
  ].filter((loss) => loss !== false);
  const advice = claimCount > 0 && !card.closedOn ? " To keep its history, close it instead." : "";
  return `This removes ${formatList(losses)} for good.${advice}`;
}

export function useCardActions(card: HeldCard): CardActions {
  const navigation = useNavigation();
  const wallet = useWallet();
  const today = useToday();
  const dispatch = useDispatch();
  const requirePremium = useRequirePremium();
  const { label, ownerId, anniversaryMonth, anniversaryDay } = card;
  const reference = { userCardId: card.id };

  return {
    startProductChange: () =>
      navigation.navigate("AddCard", {
        prefill: { ownerId, anniversaryMonth, anniversaryDay, replacedCardId: card.id },
      }),
    confirmClose: () =>
      requestConfirmation({
        title: `Close ${label}?`,
        message: describeClosure(card, today),
        confirmLabel: "Mark as closed",
        onConfirm: () => reportResult(dispatch(closeCard, reference), `Closed ${label}`),
      }),
    confirmDelete: () =>
      requestConfirmation({
        title: `Delete ${label}?`,
        message: describeDeletion(wallet, card),
        confirmLabel: "Delete",
        isDestructive: true,
        onConfirm: () => {
          if (reportResult(dispatch(deleteCard, reference), `Deleted ${label}`)) {
            navigation.goBack();
          }
        },
      }),
    requestReopen: () => {
      const message = `Reopened ${label}`;
      const result = dispatch(reopenCard, reference);
      if (result.ok || result.error.code !== "premium-required") {
        reportResult(result, message);
        return;
      }
      requirePremium({ feature: card.owner.isPrimary ? "cards" : "household" }, () =>
        reportResult(dispatch(reopenCard, reference), message),
      );
    },
  };
}
