import { navigationRef } from "@/core/navigation/navigation-ref";
import { closePerkSheet, openPerkSheet } from "@/core/navigation/perk-sheet-store";
import { findCardPerk, findHeldCard } from "@/domain/held-cards";
import { type TapTarget } from "@/domain/reminder-notifications";
import { type Wallet } from "@/domain/wallet";
import { showToast } from "@/shared/feedback/toast-store";
import { confirmDiscard } from "@/shared/forms/discard-guard";
import { unsavedSheetFlag } from "@/shared/forms/form-sheet";
import { closeConfirmation } from "@/shared/overlays/confirmation";
import { openDialogFlag } from "@/shared/overlays/dialog";

function isTargetDeleted(wallet: Wallet, target: TapTarget): boolean {
  return (
    (target.kind === "perk" && !findCardPerk(wallet, target)) ||
    (target.kind === "card" && !findHeldCard(wallet, target.userCardId))
  );
}

/** Resets instead of navigating, because only unmounting a screen closes the sheets that it owns. */
function resetNavigation(target: TapTarget): void {
  const tabName = target.kind === "credits" ? "Credits" : "Wallet";
  const tabsRoute = { name: "Tabs", state: { routes: [{ name: tabName }] } };
  navigationRef.resetRoot({
    routes:
      target.kind === "card"
        ? [tabsRoute, { name: "CardDetail", params: { userCardId: target.userCardId } }]
        : [tabsRoute],
  });
  if (target.kind === "perk") {
    openPerkSheet({ userCardId: target.userCardId, perkId: target.perkId });
  } else {
    closePerkSheet();
  }
}

function navigateToTarget(wallet: Wallet, target: TapTarget): void {
  if (isTargetDeleted(wallet, target)) {
    resetNavigation({ kind: "wallet" });
    const subject = target.kind === "perk" ? "credit" : "card";
    showToast({ kind: "error", message: `That ${subject} is no longer in your wallet.` });
  } else {
    resetNavigation(target);
  }
}

/** Leaves every open screen and sheet for `target`, or for the Wallet if `target` was deleted. */
export function openTapTarget(wallet: Wallet, target: TapTarget): void {
  // iOS cannot present the discard question over another dialog, such as a form's date picker.
  const isEditingInDialog = unsavedSheetFlag.isHeld() && openDialogFlag.isHeld();
  if (!wallet.settings.hasOnboarded || isEditingInDialog) {
    return;
  }
  closeConfirmation();
  if (unsavedSheetFlag.isHeld()) {
    confirmDiscard(() => navigateToTarget(wallet, target));
  } else {
    navigateToTarget(wallet, target);
  }
}
