import { useDispatch, useToday } from "@/core/store/hooks";
import { undoClaim } from "@/domain/actions/claims";
import { type PerkClaim } from "@/domain/claim-months";
import { formatShortDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { reportResult } from "@/shared/feedback/toast-store";
import { requestConfirmation } from "@/shared/overlays/confirmation";

interface ClaimUndo {
  readonly applyUndo: () => void;
  /** Asks before it calls `applyUndo`. */
  readonly confirmUndo: () => void;
}

export function useUndoClaim({ card, perk, claim }: PerkClaim): ClaimUndo {
  const dispatch = useDispatch();
  const today = useToday();
  const subject = `${formatMoney(claim.amount)} ${perk.terms.title}`;

  function applyUndo(): void {
    reportResult(
      dispatch(undoClaim, { userCardId: card.id, claimId: claim.id }),
      `Undid ${subject}`,
    );
  }

  function confirmUndo(): void {
    requestConfirmation({
      title: "Undo this claim?",
      message: `${subject} from ${formatShortDate(claim.claimedOn, today)} will no longer count for ${card.label}.`,
      confirmLabel: "Undo claim",
      cancelLabel: "Keep it",
      isDestructive: true,
      onConfirm: applyUndo,
    });
  }

  return { applyUndo, confirmUndo };
}
