import { useRef } from "react";

import { useServices } from "@/core/services/services";
import { createActionContext } from "@/core/store/action-context";
import { useWalletStore } from "@/core/store/hooks";
import { type WalletStore } from "@/core/store/wallet-store";
import { isCelebrationDue, markCelebrated } from "@/domain/actions/celebration";
import { recordClaim, undoClaim } from "@/domain/actions/claims";
import { setEnrolled } from "@/domain/actions/perks";
import { type LocalDate } from "@/domain/dates";
import { findHeldCard, needsEnrollment, type CardPerk } from "@/domain/held-cards";
import { formatMoney, type Cents } from "@/domain/money";
import { type Failure } from "@/domain/result";
import { formatList } from "@/domain/text";
import { serializePerkKey } from "@/domain/wallet";
import { reportResult, showToast } from "@/shared/feedback/toast-store";
import { requestConfirmation } from "@/shared/overlays/confirmation";

const DOUBLE_TAP_INTERVAL_MS = 600;
const MAX_TITLE_COUNT = 3;

/**
 * Calls `onEnrolled`, after one "Are you enrolled?" question if any of `cardPerks`, which belong
 * to one card, needs enrollment. A confirmation is stored.
 */
export function confirmEnrollment(
  store: WalletStore,
  cardPerks: CardPerk | readonly CardPerk[],
  onEnrolled: () => void,
): void {
  const unenrolled = [cardPerks].flat().filter(({ perk }) => needsEnrollment(perk));
  const card = unenrolled[0]?.card;
  if (!card) {
    onEnrolled();
    return;
  }
  const titles = unenrolled.map(({ perk }) => perk.terms.title);
  const verb = titles.length === 1 ? "pays" : "pay";
  requestConfirmation({
    title: "Are you enrolled?",
    message: `${formatList(titles, MAX_TITLE_COUNT)} only ${verb} out after you enroll with ${card.product.issuer}.`,
    confirmLabel: "Yes, I’m enrolled",
    cancelLabel: "Not yet",
    onConfirm: () => {
      for (const { perk } of unenrolled) {
        store.getState().dispatch(setEnrolled, { ...perk.key, enrolled: true });
      }
      onEnrolled();
    },
  });
}

interface ClaimToast {
  readonly userCardId: string;
  readonly message: string;
  readonly onUndo: () => void;
}

/** Shows the Undo toast for a claim, as a celebration the first time it covers the card's fee. */
export function showClaimToast(
  store: WalletStore,
  { userCardId, message, onUndo }: ClaimToast,
): void {
  const { wallet, today, dispatch } = store.getState();
  const card = findHeldCard(wallet, userCardId);
  const action = { label: "Undo", onPress: onUndo };
  if (card && isCelebrationDue(card, today)) {
    dispatch(markCelebrated, userCardId);
    showToast({
      kind: "celebration",
      message: `${message}. ${card.label} has earned back its fee!`,
      action,
    });
  } else {
    showToast({ kind: "success", message, action });
  }
}

interface ClaimRequest extends CardPerk {
  readonly amount: Cents;
  /** Defaults to today. */
  readonly claimedOn?: LocalDate;
  readonly onSuccess?: () => void;
  /** Defaults to an error toast. */
  readonly onFailure?: (failure: Failure) => void;
}

/** Returns the function that claims a perk, with its enrollment question and Undo toast. */
export function useClaim(): (request: ClaimRequest) => void {
  const store = useWalletStore();
  const services = useServices();
  const blockedKeysRef = useRef(new Set<string>());

  /** The interval starts once the claim is drawn, so that a slow render cannot use it up. */
  function blockRepeat(requestKey: string): void {
    blockedKeysRef.current.add(requestKey);
    requestAnimationFrame(() =>
      setTimeout(() => blockedKeysRef.current.delete(requestKey), DOUBLE_TAP_INTERVAL_MS),
    );
  }

  return ({ card, perk, amount, claimedOn, onSuccess, onFailure = reportResult }) => {
    const requestKey = `${serializePerkKey(perk.key)}\\${claimedOn}`;
    if (blockedKeysRef.current.has(requestKey)) {
      return;
    }
    const { wallet, dispatch } = store.getState();
    const input = { ...perk.key, claimId: services.createId(), amount, claimedOn };
    // A dry run, so that an invalid claim is refused before the enrollment question.
    const dryRun =
      needsEnrollment(perk) && recordClaim(wallet, input, createActionContext(services));
    if (dryRun && !dryRun.ok) {
      onFailure(dryRun);
      return;
    }
    confirmEnrollment(store, { card, perk }, () => {
      const result = dispatch(recordClaim, input);
      if (!result.ok) {
        onFailure(result);
        return;
      }
      blockRepeat(requestKey);
      showClaimToast(store, {
        userCardId: card.id,
        message: `Claimed ${formatMoney(amount)} ${perk.terms.title}`,
        onUndo: () => reportResult(dispatch(undoClaim, input)),
      });
      onSuccess?.();
    });
  };
}
