import { useState } from "react";

import { useDispatch, useWallet } from "@/core/store/hooks";
import { checkPersonLimit, deletePerson, movePersonCards } from "@/domain/actions/persons";
import { listOwnedCards } from "@/domain/held-cards";
import { type Person } from "@/domain/schemas/wallet";
import { reportResult } from "@/shared/feedback/toast-store";
import { requestConfirmation } from "@/shared/overlays/confirmation";
import { useRequirePremium } from "@/shared/premium/premium-gate";

type HouseholdSheet =
  | { readonly type: "name"; readonly person?: Person }
  | { readonly type: "move-cards"; readonly person: Person };

interface Household {
  readonly sheet: HouseholdSheet | undefined;
  readonly closeSheet: () => void;
  readonly startAdding: () => void;
  readonly startRenaming: (person: Person) => void;
  /** Asks for confirmation or, if `person` has cards, offers to move them first. */
  readonly startDeleting: (person: Person) => void;
  /** Moves the cards of `person`, then goes on to confirm the deletion. */
  readonly moveCards: (person: Person, newOwnerId: string) => void;
}

export function useHousehold(): Household {
  const wallet = useWallet();
  const dispatch = useDispatch();
  const requirePremium = useRequirePremium();
  const [sheet, setSheet] = useState<HouseholdSheet>();

  function confirmDeletion({ id, name }: Person): void {
    requestConfirmation({
      title: `Delete ${name}?`,
      message: "They have no cards, so no claims or history will be lost.",
      confirmLabel: "Delete",
      isDestructive: true,
      onConfirm: () => reportResult(dispatch(deletePerson, { personId: id }), `Deleted ${name}`),
    });
  }

  return {
    sheet,
    closeSheet: () => setSheet(undefined),
    startAdding() {
      const limitFailure = checkPersonLimit(wallet);
      if (limitFailure) {
        reportResult(limitFailure);
      } else {
        requirePremium({ feature: "household" }, () => setSheet({ type: "name" }));
      }
    },
    startRenaming: (person) => setSheet({ type: "name", person }),
    startDeleting(person) {
      if (listOwnedCards(wallet, person.id).length > 0) {
        setSheet({ type: "move-cards", person });
      } else {
        confirmDeletion(person);
      }
    },
    moveCards(person, newOwnerId) {
      const result = dispatch(movePersonCards, { personId: person.id, newOwnerId });
      if (reportResult(result, "Cards moved")) {
        setSheet(undefined);
        confirmDeletion(person);
      }
    },
  };
}
