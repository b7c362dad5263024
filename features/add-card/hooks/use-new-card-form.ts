import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { type CardPrefill } from "@/core/navigation/routes";
import { useServices } from "@/core/services/services";
import { useDispatch, useToday, useWallet } from "@/core/store/hooks";
import { addCardEntry, changeProduct } from "@/domain/actions/card-entries";
import { createCustomProduct, DEFAULT_PRODUCT_TERMS, getProductTerms } from "@/domain/custom-card";
import { type LocalDate } from "@/domain/dates";
import { getFeeEntry } from "@/domain/fee-entry";
import { getListedFee } from "@/domain/fees";
import { hasCardSlot, isPremium } from "@/domain/free-tier";
import { findHeldCard, getProductName, type HeldCard } from "@/domain/held-cards";
import { type CatalogCard } from "@/domain/schemas/catalog";
import { getPrimaryPerson, type Wallet } from "@/domain/wallet";
import { type CardFormValues } from "@/shared/card-form/card-form-schema";
import { useCardForm, type CardFormModel } from "@/shared/card-form/use-card-form";
import { reportResult } from "@/shared/feedback/toast-store";
import { useRequirePremium } from "@/shared/premium/premium-gate";

interface NewCardOptions {
  /** Absent for a custom card, whose product is created from the form. */
  readonly catalogCard?: CatalogCard;
  /** The initial name of a custom card. */
  readonly name?: string;
  readonly prefill?: CardPrefill;
}

interface NewCardFormModel extends CardFormModel {
  /** Present in a product change. */
  readonly replacedCard: HeldCard | undefined;
  readonly submitLabel: string;
}

/** Cards that are added in a row usually belong to one person. */
function getDefaultOwnerId(wallet: Wallet, today: LocalDate): string {
  const lastCard = wallet.userCards.at(-1);
  return lastCard?.addedOn === today && isPremium(wallet)
    ? lastCard.ownerId
    : getPrimaryPerson(wallet).id;
}

export function useNewCardForm({
  catalogCard,
  name = "",
  prefill,
}: NewCardOptions): NewCardFormModel {
  const navigation = useNavigation();
  const wallet = useWallet();
  const today = useToday();
  const dispatch = useDispatch();
  const requirePremium = useRequirePremium();
  const { createId } = useServices();
  const [userCardId] = useState(createId);
  const replacedCardId = prefill?.replacedCardId;
  const replacedCard = replacedCardId ? findHeldCard(wallet, replacedCardId) : undefined;

  function saveValues({ terms, details, fee, replacedCardFee = 0 }: CardFormValues): boolean {
    const product = catalogCard ?? createCustomProduct(createId(), terms, fee.amount);
    const entry = { userCardId, product, details, fee };
    const result = replacedCardId
      ? dispatch(changeProduct, { ...entry, replacedCardId, replacedCardFee })
      : dispatch(addCardEntry, entry);
    if (!result.ok && result.error.code === "premium-required") {
      requirePremium(
        hasCardSlot(wallet, replacedCardId)
          ? { feature: "household" }
          : { feature: "cards", catalogCardId: catalogCard?.id },
      );
      return false;
    }
    return reportResult(result, `${details.nickname ?? getProductName(product)} added`);
  }

  function leaveScreen(): void {
    if (catalogCard && !prefill) {
      navigation.goBack();
    } else {
      // A custom card needs its credits next, and a product change adds exactly one card.
      navigation.dispatch(StackActions.popToTop());
      navigation.navigate("CardDetail", { userCardId });
    }
  }

  const model = useCardForm({
    initialValues: {
      terms: catalogCard ? getProductTerms(catalogCard) : { ...DEFAULT_PRODUCT_TERMS, name },
      details: prefill ?? { ownerId: getDefaultOwnerId(wallet, today), anniversaryMonth: null },
      fee: {
        amount: catalogCard ? getListedFee(catalogCard, today) : 0,
        // A fee that differs after a product change is usually prorated.
        scope: replacedCard ? "year" : "onward",
      },
      replacedCardFee: replacedCard && getFeeEntry(replacedCard, today).amount,
    },
    saveValues,
    leaveScreen,
  });
  return { ...model, replacedCard, submitLabel: replacedCard ? "Replace card" : "Add card" };
}
