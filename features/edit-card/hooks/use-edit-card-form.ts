import { useNavigation } from "@react-navigation/native";

import { useDispatch, useToday } from "@/core/store/hooks";
import { editCardEntry, editCustomCardEntry } from "@/domain/actions/card-entries";
import { getProductTerms } from "@/domain/custom-card";
import { getFeeEntry } from "@/domain/fee-entry";
import { type HeldCard } from "@/domain/held-cards";
import { type CardFormValues } from "@/shared/card-form/card-form-schema";
import { useCardForm, type CardFormModel } from "@/shared/card-form/use-card-form";
import { reportResult } from "@/shared/feedback/toast-store";

export function useEditCardForm(card: HeldCard): CardFormModel {
  const navigation = useNavigation();
  const today = useToday();
  const dispatch = useDispatch();

  function saveValues({ terms, details, fee }: CardFormValues): boolean {
    const entry = { userCardId: card.id, details, fee };
    const result = card.product.isCustom
      ? dispatch(editCustomCardEntry, { ...entry, terms })
      : dispatch(editCardEntry, entry);
    return reportResult(result, "Changes saved");
  }

  return useCardForm({
    initialValues: {
      terms: getProductTerms(card.product),
      details: card,
      fee: getFeeEntry(card, today),
    },
    saveValues,
    leaveScreen: navigation.goBack,
  });
}
