import { useRef, useState } from "react";

import { useServices } from "@/core/services/services";
import { useWalletStore } from "@/core/store/hooks";
import { createPayment, recordPayment, undoPayment } from "@/domain/actions/payments";
import { type CardReturn } from "@/domain/card-ranking";
import { formatMoney } from "@/domain/money";
import { reportResult } from "@/shared/feedback/toast-store";
import { confirmEnrollment, showClaimToast } from "@/shared/perks/use-claim";
import { useRequirePremium } from "@/shared/premium/premium-gate";

import { type PurchaseDraft } from "./use-purchase-form";
import { formatCreditName } from "../model/return-labels";

interface PaymentModel {
  /** The row that was paid with, until the purchase is edited or the payment is undone. */
  readonly paidRow?: CardReturn;
  readonly payWithCard: (row: CardReturn) => void;
}

function describePayment({ credit, creditValue, bonus, amount }: CardReturn): string {
  const bonusText = `${formatMoney(amount)} to your bonus`;
  if (!credit) {
    return `Added ${bonusText}`;
  }
  const claimText = `Claimed ${formatMoney(creditValue)} ${formatCreditName(credit)}`;
  return bonus ? `${claimText} and added ${bonusText}` : claimText;
}

/** Records at most one payment for each `draft`, with one Undo for its claim and bonus spend. */
export function usePayment(draft: PurchaseDraft): PaymentModel {
  const store = useWalletStore();
  const { createId } = useServices();
  const requirePremium = useRequirePremium();
  const [receipt, setReceipt] = useState<{ draft: PurchaseDraft; row: CardReturn }>();
  // A second tap can arrive before `receipt` is rendered, or from a sheet that is still closing.
  const paidDraftRef = useRef<PurchaseDraft>(null);

  function recordRow(row: CardReturn): void {
    const { dispatch } = store.getState();
    const payment = createPayment(row, createId());
    if (paidDraftRef.current === draft || !reportResult(dispatch(recordPayment, payment))) {
      return;
    }
    paidDraftRef.current = draft;
    setReceipt({ draft, row });
    showClaimToast(store, {
      userCardId: row.card.id,
      message: describePayment(row),
      onUndo: () => {
        if (reportResult(dispatch(undoPayment, payment))) {
          paidDraftRef.current = null;
          setReceipt(undefined);
        }
      },
    });
  }

  function confirmRow(row: CardReturn): void {
    if (row.credit) {
      confirmEnrollment(store, row.credit, () => recordRow(row));
    } else {
      recordRow(row);
    }
  }

  function payWithCard(row: CardReturn): void {
    if (row.card.isReadOnly) {
      requirePremium({ feature: "read-only" }, () => confirmRow(row));
    } else {
      confirmRow(row);
    }
  }

  return { paidRow: receipt?.draft === draft ? receipt.row : undefined, payWithCard };
}
