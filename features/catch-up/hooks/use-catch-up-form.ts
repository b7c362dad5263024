import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useForm, useWatch, type Control } from "react-hook-form";

import { REWARD_CURRENCIES } from "@/catalog/catalog";
import { useToday, useWallet, useWalletStore } from "@/core/store/hooks";
import { type WalletStore } from "@/core/store/wallet-store";
import { completeCatchUp, undoClaim } from "@/domain/actions/claims";
import { type HeldCard } from "@/domain/held-cards";
import { formatMoney, formatMoneyInput } from "@/domain/money";
import { suggestCertificateValue } from "@/domain/point-values";
import { reportResult } from "@/shared/feedback/toast-store";
import { useDiscardGuard } from "@/shared/forms/discard-guard";
import { confirmEnrollment, showClaimToast } from "@/shared/perks/use-claim";

import {
  catchUpSchema,
  listCatchUpPerks,
  listSelectedUses,
  sumUses,
  type CatchUpPerk,
  type CatchUpValues,
  type PerkUse,
} from "../model/catch-up-form";

interface CatchUpForm {
  readonly control: Control<CatchUpValues>;
  readonly perks: readonly CatchUpPerk[];
  readonly uses: readonly PerkUse[];
  readonly submitForm: () => void;
}

/** Records `uses` with one Undo toast for them all. Returns whether they were recorded. */
function recordUses(store: WalletStore, userCardId: string, uses: readonly PerkUse[]): boolean {
  const { dispatch } = store.getState();
  const result = dispatch(completeCatchUp, { userCardId, uses });
  if (!result.ok) {
    return reportResult(result);
  }
  const newClaims = result.value.claimsByCardId.get(userCardId)?.slice(-uses.length) ?? [];
  showClaimToast(store, {
    userCardId,
    message: `Logged ${formatMoney(sumUses(uses))} of earlier credits`,
    onUndo: () => {
      for (const { id } of newClaims) {
        reportResult(dispatch(undoClaim, { userCardId, claimId: id }));
      }
    },
  });
  return true;
}

export function useCatchUpForm(card: HeldCard): CatchUpForm {
  const navigation = useNavigation();
  const store = useWalletStore();
  const wallet = useWallet();
  const today = useToday();
  // Fixed at mount, because the form's entries refer to these perks by index.
  const [perks] = useState(() => listCatchUpPerks(card, today));
  const { control, handleSubmit, formState } = useForm<CatchUpValues>({
    resolver: zodResolver(catchUpSchema),
    defaultValues: {
      entries: perks.map(({ perk }) => {
        const value = suggestCertificateValue(wallet, { card, perk }, REWARD_CURRENCIES);
        const isCertificate = perk.terms.certificate !== undefined;
        return { selectedKeys: [], isCertificate, valueText: value ? formatMoneyInput(value) : "" };
      }),
    },
  });
  const uses = listSelectedUses(perks, useWatch({ control, name: "entries" }));
  const releaseDiscardGuard = useDiscardGuard(formState.isDirty);
  const isSavedRef = useRef(false);

  function saveUses(): void {
    if (!isSavedRef.current && recordUses(store, card.id, uses)) {
      isSavedRef.current = true;
      releaseDiscardGuard();
      navigation.goBack();
    }
  }

  const selectedPerks = card.perks
    .filter(({ key }) => uses.some(({ perkId }) => perkId === key.perkId))
    .map((perk) => ({ card, perk }));
  return {
    control,
    perks,
    uses,
    submitForm: () => handleSubmit(() => confirmEnrollment(store, selectedPerks, saveUses))(),
  };
}
